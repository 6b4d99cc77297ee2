import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { colors, highlight } from '../../theme';
import { Row } from './Row';

/** A Row that is chosen or not: a radio, or a checkbox by `role`. */
export function OptionRow({ selected, role = 'radio', ...rest }) {
  const Mark = selected ? CircleCheck : Circle;
  return (
    <Row
      role={role}
      checked={selected}
      iconColor={colors.text}
      trailing={<Mark size={24} color={selected ? colors.accent : colors.textSecondary} />}
      style={selected && highlight(colors.accent)}
      {...rest}
    />
  );
}
