import { View } from 'react-native';
import { arrange } from '../../theme';
import { Chip } from './Chip';

/**
 * One choice among a few.
 *
 * @param {Record<string, string>} props.options - Each value and its label.
 */
export function ChipChoice({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={arrange.wrap}>
      {Object.entries(options).map(([option, optionLabel]) => (
        <Chip
          key={option}
          role="radio"
          label={optionLabel}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
