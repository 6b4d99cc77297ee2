import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormFactor } from '../hooks/useFormFactor';
import { arrange, colors, sizes, spacing, surfaces, text } from '../theme';
import { Button } from './Button';
import { KeyboardRoom } from './KeyboardRoom';
import { RoundButton } from './RoundButton';

function StillPanel({ children }) {
  return <View style={[styles.panel, useFormFactor().isPhone && styles.docked]}>{children}</View>;
}

function DiscardQuestion({ onKeep, onDiscard }) {
  return (
    <>
      <Text role="alert" style={text.label}>
        Close without saving your changes?
      </Text>
      <Button label="Keep editing" onPress={onKeep} />
      <Button label="Discard changes" variant="danger" onPress={onDiscard} />
    </>
  );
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
  const insets = useSafeAreaInsets();
  const [isAsking, setIsAsking] = useState(false);
  const close = hasChanges ? () => setIsAsking(true) : onClose;
  const foot = isAsking ? (
    <DiscardQuestion onKeep={() => setIsAsking(false)} onDiscard={onClose} />
  ) : (
    footer
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={close}
    >
      <KeyboardRoom style={[styles.backdrop, { paddingTop: insets.top }]}>
        <Panel onClose={close}>
          <View style={styles.header}>
            <View style={arrange.fill}>
              {Boolean(eyebrow) && <Text style={text.eyebrow}>{eyebrow}</Text>}
              <Text role="heading" aria-level={2} style={eyebrow ? text.title : text.heading}>
                {title}
              </Text>
            </View>
            <RoundButton icon={X} label="Close" onPress={close} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={[foot && styles.footer, { marginBottom: insets.bottom }]}>{foot}</View>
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
  header: { ...arrange.row, padding: spacing.md, paddingBottom: spacing.sm },
  content: { ...arrange.stack, padding: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
});
