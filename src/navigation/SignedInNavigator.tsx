import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {usePatientSelection} from '../context/ActivePatientProvider';
import {useAccount} from '../hooks/useAccount';
import type {RouteParams} from '../types/routes';
import {navigationRef} from './navigationRef';
import {NavigationRoot} from './NavigationRoot';
import {SIGNED_IN_FEATURES} from './routes';
import {RoleTabsNavigator} from './RoleTabsNavigator';

const Stack = createNativeStackNavigator<RouteParams>();
const STACK_ROUTES = SIGNED_IN_FEATURES.flatMap(({screens = []}) => screens);

export function SignedInNavigator(): ReactElement {
  const {role} = useAccount();
  const {activePatient} = usePatientSelection();
  // The key discards every screen's state, so that none crosses to another patient or role.
  return (
    <NavigationRoot key={`${role}/${activePatient?.id}`} ref={navigationRef}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={RoleTabsNavigator} />
        {STACK_ROUTES.filter(({roles}) => roles.includes(role)).map(
          ({name, getComponent, options}) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent as () => never}
              options={options}
            />
          ),
        )}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
