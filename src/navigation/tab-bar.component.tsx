import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, type IconName, Touchable } from '../shared/components';
import { createUseStyles, radii, spacing } from '../shared/theme';

type TabIconName =
  | 'bus'
  | 'people'
  | 'map'
  | 'document-text'
  | 'settings'
  | 'heart'
  | 'notifications';

export function createTabOptions(
  title: string,
  icon: TabIconName,
): BottomTabNavigationOptions {
  const outlineIcon: IconName = `${icon}-outline`;
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : outlineIcon}
        size={24}
        color={focused ? 'primary' : 'textMuted'}
      />
    ),
  };
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** Sizes each tab to its label, so that five labels fit a 320 dp screen in both languages. */
function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } =
          descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={focused}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View>
              {tabBarIcon?.({ focused, color: '', size: 24 })}
              {tabBarBadge !== undefined && (
                <View style={styles.badge}>
                  <AppText
                    variant="label"
                    color="onPrimary"
                    allowFontScaling={false}
                  >
                    {tabBarBadge}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              variant="label"
              color={focused ? 'primary' : 'textMuted'}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { fontSize: 12 },
  badge: {
    position: 'absolute',
    top: -4,
    left: 14,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
}));
