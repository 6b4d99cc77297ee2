import ArrowUp from '@lucide/icons/icons/arrow-up';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useDraft } from '../../state/useDraft';
import { arrange, colors, inputColors, radius, sizes, spacing, surfaces, text } from '../../theme';
import { Tappable } from '../controls/Tappable';
import { Icon } from '../display/Icon';
import { FieldError } from './FieldError';

const IS_WEB = Platform.OS === 'web';

/**
 * A growing field with Send beside it. What she types is kept under `draftName` until it is sent.
 *
 * @param {(draft: {id, text}) => Promise} props.onSend - Throws to keep the text and show why.
 * @param [props.published] - As `useDraft` takes it.
 * @param {boolean} [props.isOff] - She can write but not send.
 */
export function Composer({ label, draftName, published, isOff, onSend }) {
  const { isDesktop } = useFormFactor();
  const writing = useDraft(draftName, published);
  const { draft, edit } = writing;
  const send = useAction(() => writing.send(onSend));
  const canSend = !isOff && !send.busy && draft.text.trim() !== '';

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (canSend) send.run();
  }

  return (
    <View style={arrange.tight}>
      <View style={styles.row}>
        <TextInput
          multiline
          rows={IS_WEB ? 1 : undefined}
          aria-label={label}
          placeholder={label}
          {...inputColors}
          value={draft.text}
          onChangeText={(typed) => edit({ text: typed })}
          onKeyPress={IS_WEB && isDesktop ? sendOnEnter : undefined}
          style={styles.input}
        />
        <Tappable label="Send" disabled={!canSend} onPress={send.run} style={styles.send}>
          <Icon icon={ArrowUp} size={24} color={colors.onColor} />
        </Tappable>
      </View>
      <FieldError message={send.failure} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...arrange.row, alignItems: 'flex-end' },
  input: {
    ...surfaces.field,
    ...text.body,
    ...arrange.fill,
    ...(IS_WEB && { fieldSizing: 'content' }),
    maxHeight: 3 * spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.rowGap,
  },
  send: {
    ...arrange.center,
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
