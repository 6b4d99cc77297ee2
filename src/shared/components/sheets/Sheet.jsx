import X from '@lucide/icons/icons/x';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFooterLine } from '../../hooks/useFooterLine';
import { useFormFactor } from '../../hooks/useFormFactor';
import { arrange, colors, sizes, spacing, text } from '../../theme';
import { RoundButton } from '../controls/RoundButton';
import { KeyboardRoom } from '../layout/KeyboardRoom';
import { KeyboardScroll } from '../layout/KeyboardScroll';
import { SheetModal } from './SheetModal';
import { SheetPanel } from './SheetPanel';
import { SheetQuestion } from './SheetQuestion';

const DISCARD = {
  question: 'Close without saving your changes?',
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard changes',
};

const ROOM_FOR_FOOTER = 140;

/**
 * A panel over the screen for as long as it is mounted.
 *
 * @param {boolean} [props.hasChanges] - Makes it ask before closing.
 */
export function Sheet({ eyebrow, title, hasChanges, onClose, footer, children }) {
  const insets = useSafeAreaInsets();
  // Sideways with the keyboard up, a fixed head and foot would leave the fields no room.
  const { isShort } = useFormFactor();
  const { measure, line } = useFooterLine();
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
    <SheetModal title={title} onClose={close}>
      <KeyboardRoom style={[styles.backdrop, { paddingTop: insets.top }]}>
        <SheetPanel onClose={close}>
          {!isShort && head}
          <KeyboardScroll
            {...measure}
            bottomOffset={isShort ? spacing.md : ROOM_FOR_FOOTER}
            contentContainerStyle={styles.content}
          >
            {isShort && head}
            {children}
            {isShort && foot}
          </KeyboardScroll>
          <View
            style={[!isShort && foot && [styles.footer, line], { marginBottom: insets.bottom }]}
          >
            {!isShort && foot}
          </View>
        </SheetPanel>
      </KeyboardRoom>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  header: { ...arrange.row, padding: spacing.md, paddingBottom: spacing.xs },
  content: { ...arrange.stack, padding: spacing.md, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: sizes.rowGap },
});
