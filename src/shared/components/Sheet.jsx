import X from 'lucide-react-native/icons/x';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormFactor } from '../hooks/useFormFactor';
import { arrange, colors, sizes, spacing, surfaces, text } from '../theme';
import { KeyboardRoom } from './KeyboardRoom';
import { RoundButton } from './RoundButton';

/** A panel over the screen for as long as it is mounted: at the foot of a phone, centered elsewhere. */
export function Sheet({ title, onClose, footer, children }) {
  const { isPhone } = useFormFactor();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardRoom style={[styles.backdrop, !isPhone && arrange.center]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.panel, isPhone && styles.docked, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <RoundButton icon={X} label="Close" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardRoom>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: { ...surfaces.card, width: '100%', maxWidth: sizes.form, maxHeight: '90%' },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  header: { ...arrange.row, padding: spacing.md, paddingBottom: spacing.sm },
  title: { ...text.heading, ...arrange.fill },
  content: { ...arrange.stack, padding: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
});
