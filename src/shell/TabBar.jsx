import { StyleSheet, View } from 'react-native';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { arrange, colors, spacing } from '@/shared/theme';
import { TAB_ICONS } from './destinations';
import { NavItem } from './NavItem';

export function TabBar({ state, navigation, insets }) {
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
          isCurrent={index === state.index}
          style={arrange.fill}
          onPress={() => navigation.navigate(name, params)}
        />
      ))}
    </View>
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
});
