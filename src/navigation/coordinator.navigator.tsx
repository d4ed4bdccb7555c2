import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardScreen } from '../modules/dispatch';
import { HistoryScreen } from '../modules/history';
import { PassengersScreen } from '../modules/passenger';
import { RoutesScreen } from '../modules/route';
import { SettingsScreen } from '../modules/settings';
import type { CoordinatorTabParamList } from './route-params';
import { createTabOptions, renderTabBar } from './tab-bar.component';

const Tabs = createBottomTabNavigator<CoordinatorTabParamList>();

export function CoordinatorNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="TripsTab"
        component={BoardScreen}
        options={createTabOptions(t('common.tabs.trips'), 'bus')}
      />
      <Tabs.Screen
        name="PassengersTab"
        component={PassengersScreen}
        options={createTabOptions(t('common.tabs.passengers'), 'people')}
      />
      <Tabs.Screen
        name="RoutesTab"
        component={RoutesScreen}
        options={createTabOptions(t('common.tabs.routes'), 'map')}
      />
      <Tabs.Screen
        name="HistoryTab"
        component={HistoryScreen}
        options={createTabOptions(t('common.tabs.history'), 'document-text')}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
