import { benefitsOf } from '@fourte/rules/plans/benefits';
import Download from '@lucide/icons/icons/download';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Radio from '@lucide/icons/icons/radio';
import Salad from '@lucide/icons/icons/salad';
import Users from '@lucide/icons/icons/users';
import { StyleSheet, Text, View } from 'react-native';
import { Disc } from '@/shared/components/display/Disc';
import { ShowcaseCard } from '@/shared/components/plans/ShowcaseCard';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useApiQuery } from '@/shared/state/useApiQuery';
import { arrange, sizes, spacing, text, trainingColors } from '@/shared/theme';

const HEIGHT_ON_A_PHONE = 302;
const HEIGHT_ELSEWHERE = 354;

const ICONS = {
  method: Dumbbell,
  classes: Radio,
  food: Salad,
  downloads: Download,
  community: Users,
};

/** A class, the instructor, and what a plan opens. It promises nothing until the server has said what there is. */
export function PlanBenefits() {
  const { isPhone } = useFormFactor();
  const { data: showcase, isLoading } = useApiQuery('/showcase');
  // Its room is kept while it loads, so that the plans don't move under her thumb.
  if (isLoading) return <View style={{ height: isPhone ? HEIGHT_ON_A_PHONE : HEIGHT_ELSEWHERE }} />;
  if (!showcase) return null;
  return (
    <>
      {showcase.lesson && <ShowcaseCard showcase={showcase} compact />}
      <View role="list" style={isPhone ? styles.close : styles.roomy}>
        {benefitsOf(showcase.published).map(({ kind, title, detail }, index) => (
          <View key={kind} role="listitem" style={styles.benefit}>
            <Disc
              icon={ICONS[kind]}
              color={trainingColors[index]}
              size={isPhone ? spacing.xl : undefined}
            />
            <View style={arrange.fill}>
              <Text style={isPhone ? text.label : text.subheading}>{title}</Text>
              <Text style={isPhone ? text.caption : text.secondary}>{detail}</Text>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  close: { gap: spacing.sm, marginBottom: spacing.xs },
  roomy: { gap: spacing.md, marginTop: spacing.sm },
  benefit: { ...arrange.row, gap: sizes.rowGap },
});
