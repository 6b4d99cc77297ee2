import { Pressable, StyleSheet, View } from 'react-native';
import { useFormFactor } from '../../hooks/useFormFactor';
import { arrange, sizes, surfaces } from '../../theme';
import { shieldSpot } from '../controls/secondTap';

/** A sheet's frame in a browser: on the bottom edge of a phone, and centered elsewhere. */
export function SheetPanel({ onClose, children }) {
  function onPressOutside(event) {
    shieldSpot(event);
    onClose();
  }

  return (
    <View style={[arrange.fill, arrange.center]}>
      <View style={[styles.panel, useFormFactor().isPhone && styles.docked]}>{children}</View>
      {/* Last, so that the focus starts in the panel. */}
      <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onPressOutside} />
    </View>
  );
}

const styles = StyleSheet.create({
  outside: { position: 'absolute', inset: 0, zIndex: -1 },
  panel: { ...surfaces.card, width: '100%', maxWidth: sizes.form, maxHeight: '94%' },
  docked: {
    marginTop: 'auto',
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
});
