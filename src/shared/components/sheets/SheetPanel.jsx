import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { arrange, colors, radius, sizes, spacing } from '../../theme';
import { isSecondTap, shieldSpot } from '../controls/secondTap';

const HANDLE_HEIGHT = spacing.lg;

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/** A sheet's frame on a phone or tablet: as tall as its content, and dragged down to close. */
export function SheetPanel({ onClose, children }) {
  const sheet = useRef(null);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const marginHorizontal = Math.max(0, (room.width - sizes.form) / 2);
  const maxHeight = room.height ? room.height - HANDLE_HEIGHT - spacing.md : undefined;

  // Closing may only ask a question, so the sheet rises again for as long as it is mounted.
  function onDraggedAway() {
    onClose();
    sheet.current?.expand();
  }

  function onPressOutside(event) {
    if (isSecondTap(event)) return;
    shieldSpot(event);
    onClose();
  }

  return (
    <GestureHandlerRootView onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <Pressable aria-hidden style={arrange.fill} onPress={onPressOutside} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enableContentPanningGesture={false}
        enablePanDownToClose
        backgroundComponent={null}
        handleComponent={Handle}
        style={[styles.panel, { marginHorizontal }]}
        onClose={onDraggedAway}
      >
        <BottomSheetView style={{ maxHeight }}>{children}</BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  handle: { ...arrange.center, height: HANDLE_HEIGHT },
  grip: { width: 40, height: 5, borderRadius: radius.pill, backgroundColor: colors.textSecondary },
});
