import { isCounted } from '@fourte/rules/loads/history';
import { createSearch } from '@fourte/rules/search/search';
import Plus from '@lucide/icons/icons/plus';
import { useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { SearchField } from '@/shared/components/forms/SearchField';
import { useMoves } from '@/shared/state/useCatalog';
import { useExerciseHistories } from '@/shared/state/useExerciseHistories';
import { arrange, text } from '@/shared/theme';

const MOVES_OFFERED = 6;
const UNTRIED = { kg: 0, reps: 10 };

export function ExerciseAdder({ takenIds, onAdd }) {
  const { moves } = useMoves();
  const histories = useExerciseHistories();
  const [typed, setTyped] = useState(null);
  const search = useMemo(
    () => createSearch(moves.map((move) => ({ ...move, title: move.name }))),
    [moves],
  );

  if (typed === null) {
    return (
      <View style={arrange.wrap}>
        <Chip icon={Plus} label="Add an exercise" onPress={() => setTyped('')} />
      </View>
    );
  }

  function add({ id, name }) {
    const { kg, reps } = histories.get(id)?.findLast(isCounted) ?? UNTRIED;
    setTyped(null);
    onAdd({ exercise: id, name, kg, reps, targetReps: null });
  }

  const offered = [...search(typed).scores.keys()]
    .filter(({ id }) => !takenIds.includes(id))
    .slice(0, MOVES_OFFERED);
  return (
    <>
      <SearchField label="Find an exercise" value={typed} onChange={setTyped} />
      <View style={arrange.wrap}>
        {offered.map((move) => (
          <Chip key={move.id} icon={Plus} label={move.name} onPress={() => add(move)} />
        ))}
        {offered.length === 0 && (
          <Text style={text.secondary}>No other exercise has that name.</Text>
        )}
      </View>
    </>
  );
}
