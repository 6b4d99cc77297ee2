import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { arrange } from '@/shared/theme';
import { SideRail } from './SideRail';

/** Sets the side rail beside a member's screens, from tablet width. */
export function AppFrame({ routes, state, navigation, children }) {
  const { isPhone } = useFormFactor();
  const insets = useSafeAreaInsets();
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

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
});
