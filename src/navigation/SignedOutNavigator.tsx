import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {RouteParams} from '../types/routes';
import {NavigationRoot} from './NavigationRoot';
import {authRoutes} from './routes/auth';

const Stack = createNativeStackNavigator<RouteParams>();

export function SignedOutNavigator(): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {authRoutes.map(({name, getComponent}) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent as () => never}
          />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
