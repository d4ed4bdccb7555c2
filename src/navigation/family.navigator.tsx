import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NoticesScreen,
  StatusScreen,
  useUnreadNoticeCount,
} from '../modules/family';
import { SettingsScreen } from '../modules/settings';
import type { FamilyTabParamList } from './route-params';
import { createTabOptions, renderTabBar } from './tab-bar.component';

const Tabs = createBottomTabNavigator<FamilyTabParamList>();

export function FamilyNavigator(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadNoticeCount();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="StatusTab"
        component={StatusScreen}
        options={createTabOptions(t('common.tabs.status'), 'heart')}
      />
      <Tabs.Screen
        name="NoticesTab"
        component={NoticesScreen}
        options={{
          ...createTabOptions(t('common.tabs.notices'), 'notifications'),
          tabBarBadge: unreadCount > 0 ? unreadCount : undefined,
        }}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
