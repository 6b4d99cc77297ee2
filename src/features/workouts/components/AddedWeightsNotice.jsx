import { listOf } from '@fourte/rules/basics/text';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Card } from '@/shared/components/layout/Card';
import { useAction } from '@/shared/hooks/useAction';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, text } from '@/shared/theme';
import { useAddedWeights } from '../hooks/useAddedWeights';

/** Tells her of a weight that saving the log with `logId` put on her list, and lets her take it off again. */
export function AddedWeightsNotice({ logId }) {
  const { format } = WEIGHT_UNITS[useProfile().profile.units];
  const { added, keep, decline } = useAddedWeights();
  const answer = useAction((act) => act());
  if (!added || added.logId !== logId) return null;
  const isOne = added.weightsKg.length === 1;
  return (
    <Card role="status">
      <Text style={text.body}>
        {`We’ve added ${listOf(added.weightsKg.map(format))} to your dumbbells.`}
      </Text>
      <FieldError message={answer.failure} />
      <View style={arrange.wrap}>
        <Chip label={isOne ? 'Keep it' : 'Keep them'} onPress={() => answer.run(keep)} />
        <Chip
          label={isOne ? 'I don’t own that' : 'I don’t own those'}
          onPress={() => answer.run(decline)}
        />
      </View>
    </Card>
  );
}
