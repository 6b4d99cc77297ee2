import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormFactor } from '../../hooks/useFormFactor';
import { arrange, colors, sizes, spacing, surfaces, text } from '../../theme';
import { RoundButton } from '../controls/RoundButton';
import { KeyboardRoom } from '../layout/KeyboardRoom';
import { KeyboardScroll } from '../layout/KeyboardScroll';
import { SheetQuestion } from './SheetQuestion';

const DISCARD = {
  question: 'Close without saving your changes?',
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard changes',
};

const ROOM_FOR_FOOTER = 140;

/** A sheet leaves with its screen, unless it opened from behind, as LeaveGuard's question can. */
function useIsShown() {
  const isFocused = useIsFocused();
  const [openedBehind] = useState(!isFocused);
  return isFocused || openedBehind;
}

function StillPanel({ children }) {
  return <View style={[styles.panel, useFormFactor().isPhone && styles.docked]}>{children}</View>;
}

/**
 * A panel over the screen for as long as it is mounted: at the foot of a phone, centered elsewhere.
 *
 * @param {boolean} [props.hasChanges] - Makes it ask before closing.
 * @param [props.Panel] - Another frame for its content, which is given `onClose`.
 */
export function Sheet({
  eyebrow,
  title,
  hasChanges,
  onClose,
  footer,
  Panel = StillPanel,
  children,
}) {
  const isShown = useIsShown();
  const insets = useSafeAreaInsets();
  // Sideways with the keyboard up, a fixed head and foot would leave the fields no room.
  const { isShort } = useFormFactor();
  const [isAsking, setIsAsking] = useState(false);
  const close = hasChanges ? () => setIsAsking(true) : onClose;
  const foot = isAsking ? (
    <SheetQuestion {...DISCARD} onCancel={() => setIsAsking(false)} onConfirm={onClose} />
  ) : (
    footer
  );
  const head = (
    <View style={isShort ? arrange.row : styles.header}>
      <View style={arrange.fill}>
        {Boolean(eyebrow) && <Text style={text.eyebrow}>{eyebrow}</Text>}
        <Text role="heading" aria-level={2} style={eyebrow ? text.title : text.heading}>
          {title}
        </Text>
      </View>
      <RoundButton icon={X} label="Close" onPress={close} />
    </View>
  );

  return (
    <Modal
      visible={isShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={close}
    >
      <KeyboardRoom style={[styles.backdrop, { paddingTop: insets.top }]}>
        <Panel onClose={close}>
          {!isShort && head}
          <KeyboardScroll
            bottomOffset={isShort ? spacing.md : ROOM_FOR_FOOTER}
            contentContainerStyle={styles.content}
          >
            {isShort && head}
            {children}
            {isShort && foot}
          </KeyboardScroll>
          <View style={[!isShort && foot && styles.footer, { marginBottom: insets.bottom }]}>
            {!isShort && foot}
          </View>
        </Panel>
        {/* Last, so that a browser's focus starts in the panel. */}
        <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={close} />
      </KeyboardRoom>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...arrange.center, flex: 1, backgroundColor: colors.scrim },
  outside: { position: 'absolute', inset: 0, zIndex: -1 },
  panel: { ...surfaces.card, width: '100%', maxWidth: sizes.form, maxHeight: '94%' },
  docked: {
    marginTop: 'auto',
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  header: { ...arrange.row, padding: spacing.md, paddingBottom: spacing.xs },
  content: { ...arrange.stack, padding: spacing.md, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
});
