import Circle from '@lucide/icons/icons/circle';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Square from '@lucide/icons/icons/square';
import SquareCheck from '@lucide/icons/icons/square-check';
import { colors, highlight } from '../../theme';
import { Icon } from '../display/Icon';
import { Row } from './Row';

const ROUND_MARKS = { on: CircleCheck, off: Circle };
const SQUARE_MARKS = { on: SquareCheck, off: Square };

/** A Row that is chosen or not: a radio, or a checkbox or switch by `role`. */
export function OptionRow({ selected, role = 'radio', ...rest }) {
  const mark = (role === 'radio' ? ROUND_MARKS : SQUARE_MARKS)[selected ? 'on' : 'off'];
  return (
    <Row
      role={role}
      checked={selected}
      iconColor={colors.text}
      trailing={
        <Icon icon={mark} size={24} color={selected ? colors.accent : colors.textSecondary} />
      }
      style={selected && highlight(colors.accent)}
      {...rest}
    />
  );
}
