import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { arrange } from '@/shared/theme';

/** Holds the screens, beside `rail` if there is one. */
export function AppFrame({ rail, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, !rail && { paddingLeft: insets.left }]}>
      {rail}
      <View role="main" style={arrange.fill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
});
