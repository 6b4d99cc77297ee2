import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { arrange, colors } from '@/shared/theme';
import { withinBoundary } from './ErrorBoundary';
import { linkingFor } from './linking';
import { SideRail } from './SideRail';
import { useAlertTaps } from './useAlertTaps';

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

/** Sets the side rail beside a member's screens, from tablet width. */
function AppFrame({ routes, state, navigation, children }) {
  const { isPhone } = useFormFactor();
  const insets = useSafeAreaInsets();
  useAlertTaps(routes, navigation);
  const hasRail =
    !isPhone && 'Tabs' in routes && !routes[state.routes[state.index].name].fullScreen;
  return (
    <View style={[styles.frame, !hasRail && { paddingLeft: insets.left }]}>
      {hasRail && <SideRail state={state} navigation={navigation} />}
      <View role="main" style={arrange.fill}>
        {children}
      </View>
    </View>
  );
}

/** A stack of `routes`. The first is where it starts, and where Back ends. */
export const Navigation = memo(function Navigation({ routes, initialState, onOtherPath }) {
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
        layout={(stack) => <AppFrame routes={routes} {...stack} />}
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

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
});
