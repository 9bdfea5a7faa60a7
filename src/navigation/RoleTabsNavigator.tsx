import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Role} from '../api/account';
import {createTabIcon, type IconName, renderTabBar} from '../components';
import {usePatientSelection} from '../context/ActivePatientProvider';
import {useAccount} from '../hooks/useAccount';
import type {RouteParams, TabName} from '../types/routes';
import type {TabRoute} from './featureRoutes';
import {SIGNED_IN_FEATURES} from './routes';

const Tab = createBottomTabNavigator<Pick<RouteParams, TabName>>();

/** In the order of the tab bar. */
const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home-outline',
  Chat: 'chat-outline',
  Appointments: 'calendar-month-outline',
  Settings: 'cog-outline',
  Inbox: 'inbox-outline',
  Schedule: 'calendar-month-outline',
  Repeats: 'pill',
  Patients: 'account-group-outline',
  More: 'dots-horizontal',
};

function getTabsForRole(role: Role): TabRoute[] {
  const tabs = SIGNED_IN_FEATURES.flatMap(feature => feature.tabs ?? []);
  return Object.keys(TAB_ICONS).flatMap(name =>
    tabs.filter(tab => tab.name === name && tab.roles.includes(role)),
  );
}

export function RoleTabsNavigator(): ReactElement {
  const {t} = useTranslation('settings');
  const {role} = useAccount();
  const {initialTab} = usePatientSelection();
  // The list is fixed for this mount, so the badge hooks run in the same order on every render.
  const [tabs] = useState(() => getTabsForRole(role));
  const badgeCounts = tabs.map(tab => tab.useBadgeCount?.());
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}>
      {tabs.map(({name, getComponent}, index) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => never}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: createTabIcon(TAB_ICONS[name]),
            tabBarBadge: badgeCounts[index] || undefined,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
