import { parseDecimal } from '@fourte/rules/basics/numbers';
import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, Text, TextInput, useWindowDimensions, View } from 'react-native';
import { arrange, colors, inputColors, sizes, spacing, surfaces, text } from '../../theme';
import { Tappable } from '../controls/Tappable';
import { Icon } from '../display/Icon';
import { FieldError } from './FieldError';

const NARROWEST = 150;

const same = (number) => number;
const byOne = (value, direction) => Math.max(0, Math.round(value) + direction);

/**
 * A number that she can step or type. `onChange` gets null while the text isn't a number.
 *
 * @param props.unit - `{symbol, show?, store?}`, as in rules/units.
 * @param {(value: number, direction: 1|-1) => number} [props.step]
 */
function Counter({
  label,
  value,
  onChange,
  error,
  decimal,
  unit: { symbol, show = same, store = same },
  step = byOne,
}) {
  const { fontScale } = useWindowDimensions();
  // Her own text stays while she types, so that "10," isn't tidied away under her thumb.
  const [typed, setTyped] = useState(null);

  function type(nextText) {
    const number = parseDecimal(nextText);
    setTyped(nextText);
    onChange(number === null ? null : store(number));
  }

  function stepBy(direction) {
    setTyped(null);
    onChange(step(value ?? 0, direction));
  }

  return (
    <View style={[styles.counter, { flexBasis: NARROWEST * fontScale }]}>
      <View style={[styles.field, error && styles.invalid]}>
        <Tappable repeats label={`${label}, less`} style={styles.step} onPress={() => stepBy(-1)}>
          <Icon icon={Minus} color={colors.text} />
        </Tappable>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={typed ?? (value === null ? '' : String(show(value)))}
          onChangeText={type}
          inputMode={decimal ? 'decimal' : 'numeric'}
          {...inputColors}
          selectTextOnFocus
          style={styles.input}
        />
        <Text style={styles.symbol}>{symbol}</Text>
        <Tappable repeats label={`${label}, more`} style={styles.step} onPress={() => stepBy(1)}>
          <Icon icon={Plus} color={colors.text} />
        </Tappable>
      </View>
      <FieldError message={error} />
    </View>
  );
}

/** A Counter bound to one field of a react-hook-form form. */
export function FormCounter({ control, name, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Counter
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  counter: { ...arrange.tight, flexGrow: 1, flexShrink: 1 },
  field: { ...surfaces.field, ...arrange.row, gap: 0, minHeight: spacing.xxl },
  invalid: { borderColor: colors.danger },
  step: { ...arrange.center, width: sizes.target, minHeight: sizes.target },
  input: {
    ...text.input,
    fontWeight: '700',
    flexGrow: 1,
    minWidth: 38,
    width: 0,
    minHeight: sizes.target,
    padding: 0,
    textAlign: 'right',
  },
  symbol: { ...text.caption, flexGrow: 1, marginLeft: spacing.xs },
});
