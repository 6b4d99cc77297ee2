import { localDay } from '@fourte/rules/basics/days';
import Sparkles from '@lucide/icons/icons/sparkles';
import { StyleSheet } from 'react-native';
import { Row } from '@/shared/components/controls/Row';
import { colors, surfaces } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';

export function ComingBlockRow({ block }) {
  return (
    <Row
      icon={Sparkles}
      iconColor={colors.text}
      title={`Block ${block.blockNumber} arrives ${formatDay(localDay(block.publishedAt), 'weekday')}`}
      detail="A new block waits until you’re ready for it."
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...surfaces.dashed, backgroundColor: colors.clear },
});
