import BottomSheet from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, radius, sizes } from '@/shared/theme';

// This file is a chunk of its own on the web. Whatever it imports from the second load would move into the first.

const SNAP_POINTS = ['94%'];

export function SlidingPanel({ onClose, children }) {
  return (
    <GestureHandlerRootView style={styles.column}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose
        backgroundComponent={null}
        handleComponent={Handle}
        style={styles.panel}
        onClose={onClose}
      >
        {children}
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.form, pointerEvents: 'box-none' },
  panel: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: sizes.rowGap,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
});
