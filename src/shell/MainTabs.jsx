import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { useMessagesBadge } from '@/features/messages/hooks/useConversations';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { arrange, colors, spacing } from '@/shared/theme';
import { TAB_ICONS } from './destinations';
import { ErrorBoundary } from './ErrorBoundary';
import { NavItem } from './NavItem';
import { TAB_ROUTES } from './routes';

const Tabs = createBottomTabNavigator();

function TabFrame({ route, children }) {
  return (
    <View style={[arrange.fill, !useIsFocused() && styles.behind]}>
      <ErrorBoundary screen={route.name}>{children}</ErrorBoundary>
    </View>
  );
}

function TabBar({ state, navigation, insets }) {
  const badge = useMessagesBadge();
  if (!useFormFactor().isPhone) return null;
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map(({ name, params }, index) => (
        <NavItem
          key={name}
          name={name}
          icon={TAB_ICONS[name]}
          badge={name === 'Community' ? badge : null}
          isCurrent={index === state.index}
          style={arrange.fill}
          onPress={() => navigation.navigate(name, params)}
        />
      ))}
    </View>
  );
}

export function MainTabs() {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <TabFrame {...screen} />}
      tabBar={(tabs) => <TabBar {...tabs} />}
    >
      {Object.entries(TAB_ROUTES).map(([name, { title, component }]) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A browser keeps the other tabs in the page, where it would lay them out and let the keyboard in.
  behind: Platform.select({
    web: { visibility: 'hidden', contentVisibility: 'hidden' },
    default: {},
  }),
});
