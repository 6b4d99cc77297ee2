import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { arrange } from '@/shared/theme';
import { TAB_ROUTES } from './routes';
import { RouteScreen } from './RouteScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

function TabScreen(props) {
  return (
    <View style={[arrange.fill, !useIsFocused() && styles.behind]}>
      <RouteScreen {...props} />
    </View>
  );
}

export function MainTabs() {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(tabs) => <TabBar {...tabs} />}
    >
      {Object.entries(TAB_ROUTES).map(([name, { title }]) => (
        <Tabs.Screen key={name} name={name} component={TabScreen} options={{ title }} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // A browser keeps the other tabs in the page, where it would lay them out and let the keyboard in.
  behind: Platform.select({
    web: { visibility: 'hidden', contentVisibility: 'hidden' },
    default: {},
  }),
});
