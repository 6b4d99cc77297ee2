import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessagesBadge } from '@/features/messages/hooks/useConversations';
import { BrandMark } from '@/shared/components/display/BrandMark';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { arrange, colors, sizes, spacing, text, tint } from '@/shared/theme';
import { RAIL_ICONS, TAB_ICONS } from './destinations';
import { NavItem } from './NavItem';
import { MEMBER_ROUTES } from './routes';

const destinationOf = (name) =>
  !name || name in RAIL_ICONS ? name : destinationOf(MEMBER_ROUTES[name].parent);

function currentDestination([tabs, ...above]) {
  const opened = above.map(({ name }) => destinationOf(name)).filter(Boolean);
  return opened.at(-1) ?? getFocusedRouteNameFromRoute(tabs) ?? 'Today';
}

export function SideRail({ state, navigation }) {
  const { isDesktop } = useFormFactor();
  const insets = useSafeAreaInsets();
  const badge = useMessagesBadge();
  const current = currentDestination(state.routes);

  function open(name) {
    if (name in TAB_ICONS) {
      navigation.navigate('Tabs', { screen: name, merge: true }, { pop: true });
    } else navigation.navigate(name, undefined, { pop: true });
  }

  return (
    <View
      role="navigation"
      style={[styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]}
    >
      <ScrollView contentContainerStyle={isDesktop ? styles.wide : styles.narrow}>
        <View style={[styles.brand, !isDesktop && arrange.center]}>
          <BrandMark size={26} />
          {isDesktop && <Text style={text.heading}>Fourte</Text>}
        </View>
        <View role="tablist" aria-orientation="vertical" style={arrange.tight}>
          {Object.entries(RAIL_ICONS).map(([name, icon]) => (
            <NavItem
              key={name}
              name={name}
              icon={icon}
              badge={name === 'Messages' ? badge : null}
              wide={isDesktop}
              isCurrent={name === current}
              style={name === current && styles.current}
              onPress={() => open(name)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  narrow: { minWidth: 92, padding: spacing.sm },
  wide: { minWidth: 220, padding: sizes.rowGap },
  brand: { ...arrange.row, gap: sizes.rowGap, padding: spacing.md, marginBottom: spacing.sm },
  current: { backgroundColor: tint(colors.accent) },
});
