import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { colors } from '@/shared/theme';
import { AppFrame } from './AppFrame';
import { withinBoundary } from './ErrorBoundary';
import { linkingFor } from './linking';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
  },
};

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Fourte` : 'Fourte'),
};

/** A stack of `routes` in a `Frame`. The first is where it starts, and where Back ends. */
export const Navigation = memo(function Navigation({
  routes,
  Frame = AppFrame,
  initialState,
  onOtherPath,
}) {
  return (
    <NavigationContainer
      theme={THEME}
      linking={linkingFor(routes, onOtherPath)}
      documentTitle={DOCUMENT_TITLE}
      initialState={initialState}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={withinBoundary}
        layout={(stack) => <Frame routes={routes} {...stack} />}
      >
        {Object.entries(routes).map(([name, { component, title, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title, ...options }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
