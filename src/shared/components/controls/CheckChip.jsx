import Square from '@lucide/icons/icons/square';
import SquareCheck from '@lucide/icons/icons/square-check';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';

/**
 * A Chip that looks like the checkbox it is, for where she can choose several.
 *
 * @param {string} [props.share] - The least that it takes of a row, so that short ones form columns.
 */
export function CheckChip({ selected, share, ...chip }) {
  return (
    <Chip
      icon={selected ? SquareCheck : Square}
      selected={selected}
      style={share && [styles.inColumn, { minWidth: share }]}
      {...chip}
    />
  );
}

const styles = StyleSheet.create({
  inColumn: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
