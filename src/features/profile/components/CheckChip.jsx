import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Chip } from '@/shared/components/controls/Chip';

/** One of several chips that can be chosen together. */
export const CheckChip = (chip) => <Chip icon={chip.selected ? SquareCheck : Square} {...chip} />;
