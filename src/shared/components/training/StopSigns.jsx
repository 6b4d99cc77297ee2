import { lifeStageOf } from '@fourte/rules/profile/lifeStage';
import { StyleSheet, Text, View } from 'react-native';
import { STOP_SIGNS } from '../../copy/lifeStages';
import { useTrainingProfile } from '../../state/useTrainingProfile';
import { arrange, spacing, text } from '../../theme';

/** When to stop or ease off in a life `stage`, by default hers. Stages without such signs show nothing. */
export function StopSigns({ stage }) {
  const profile = useTrainingProfile();
  const advice = STOP_SIGNS[stage ?? lifeStageOf(profile).kind];
  if (!advice) return null;
  return (
    <View style={arrange.tight}>
      <Text style={text.label}>{`${advice.title}:`}</Text>
      <View role="list" style={arrange.tight}>
        {advice.signs.map((sign) => (
          <View key={sign} role="listitem" style={styles.sign}>
            <Text aria-hidden style={text.secondary}>
              •
            </Text>
            <Text style={[text.secondary, arrange.fill]}>{sign}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', gap: spacing.sm },
});
