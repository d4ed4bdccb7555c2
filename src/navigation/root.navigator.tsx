import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { authScreens, useSession } from '../modules/auth';
import { LiveUpdates } from '../modules/live';
import { LanguageSync } from '../modules/settings';
import { DriverProvider } from '../modules/trip';
import { ConfirmProvider, DialogHost } from '../shared/components';
import { useColors } from '../shared/theme';
import { screensByRole } from './role-screens';

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactElement {
  const { user, isAuthenticated } = useSession();
  const theme = useNavigationTheme();
  // A driver whose session has expired keeps the cached trip and can open Sign-in from it.
  const screens = {
    ...(user && screensByRole[user.role]),
    ...(!isAuthenticated && authScreens),
  };
  const stack = (
    <DialogHost>
      <ConfirmProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </ConfirmProvider>
    </DialogHost>
  );
  return (
    <NavigationContainer key={`${user?.id}-${user?.role}`} theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {isAuthenticated && <LanguageSync />}
      {isAuthenticated && <LiveUpdates />}
      {user?.role === 'driver' ? (
        <DriverProvider>{stack}</DriverProvider>
      ) : (
        stack
      )}
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
