import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Chip } from './Chip';

/** A Chip that looks like the checkbox it is, for where she can choose several. */
export function CheckChip({ selected, ...chip }) {
  return <Chip icon={selected ? SquareCheck : Square} selected={selected} {...chip} />;
}
