import { useState } from 'react';
import { Text, View } from 'react-native';
import { arrange, text } from '../../theme';
import { formatDay } from '../../utils/format';
import { FieldError } from './FieldError';
import { SystemPicker } from './SystemPicker';

/** A labelled SystemPicker with its error beneath. */
export function PickerField({ error, ...picker }) {
  return (
    <View style={arrange.tight}>
      <Text style={text.label}>{picker.label}</Text>
      <SystemPicker {...picker} />
      <FieldError message={error} />
    </View>
  );
}

function rangeProblem(day, { earliest, latest }) {
  if (day < earliest) return `Choose ${formatDay(earliest, 'year')} or later.`;
  return day > latest ? `Choose ${formatDay(latest, 'year')} or earlier.` : null;
}

/** A day as 'YYYY-MM-DD', or null. A browser lets her type one past `earliest` or `latest`, which gives null. */
export function DayField({ value, onChange, error, ...picker }) {
  const [refused, setRefused] = useState(null);
  const shown = value || refused;

  function change(day) {
    const isRefused = rangeProblem(day, picker);
    setRefused(isRefused ? day : null);
    onChange(isRefused ? null : day);
  }

  return (
    <PickerField
      {...picker}
      mode="date"
      value={shown}
      onChange={change}
      error={rangeProblem(shown, picker) ?? error}
    />
  );
}
