import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSettings } from '../../services/settings/settings.repository';
import { FirstFrameProvider } from '../../shared/components';
import type { RootStackParams, RouteName } from '../../shared/navigation/routes';
import { createThemedStyles, useTheme, type Theme } from '../../theme';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<RootStackParams>();

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, surface, text, border } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, text, border, card: surface, notification: primary },
  };
}

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <FirstFrameProvider>{children}</FirstFrameProvider>;
}

export function RootNavigator(): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { data: settings } = useSettings();
  return (
    // Android needs padding too, because an edge-to-edge window does not resize for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <NavigationContainer theme={navigationTheme}>
        <Stack.Navigator
          initialRouteName={settings?.hasSeenWelcome ? 'Home' : 'Welcome'}
          screenLayout={renderScreenLayout}
          screenOptions={{ headerShown: false }}
        >
          {Object.entries(SCREENS).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name as RouteName}
              component={component as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    // Covers the native window, which keeps the launch color, during transitions.
    root: { flex: 1, backgroundColor: colors.background },
  }),
);
