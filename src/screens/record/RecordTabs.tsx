import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createTabIcon, type IconName, renderTabBar} from '../../components';
import type {RecordSection} from '../../types/routes/record';

/** In the order of the tab bar. */
export const SECTION_ICONS: Record<RecordSection, IconName> = {
  episode: 'clipboard-pulse-outline',
  medication: 'pill',
  allergy: 'alert-circle-outline',
  lab: 'flask-outline',
  letter: 'email-outline',
};

const SECTIONS = Object.keys(SECTION_ICONS) as RecordSection[];
const Tab = createBottomTabNavigator<Record<RecordSection, undefined>>();

interface RecordTabsProps {
  renderSection: (section: RecordSection) => ReactElement;
  getBadgeCount?: (section: RecordSection) => number;
}

export function RecordTabs({
  renderSection,
  getBadgeCount,
}: RecordTabsProps): ReactElement {
  const {t} = useTranslation('record');
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      backBehavior="none"
      screenOptions={{headerShown: false}}>
      {SECTIONS.map(section => (
        <Tab.Screen
          key={section}
          name={section}
          options={{
            title: t(`sections.${section}.tab`),
            tabBarIcon: createTabIcon(SECTION_ICONS[section]),
            tabBarBadge: getBadgeCount?.(section),
          }}>
          {() => renderSection(section)}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
