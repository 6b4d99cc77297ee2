import { unlistedWeights } from '@fourte/rules/loads/dumbbells';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { useProfile } from '@/shared/state/useProfile';

/** The `{logId, weightsKg}` that her latest save added to her dumbbells, until she keeps or declines them. */
export function useAddedWeights() {
  const { profile, changeProfile } = useProfile();
  const [added, setAdded] = useDeviceValue('addedWeights');
  const keep = () => setAdded(undefined);

  /** A weight that the log already had `before` she edited it is one that she has declined. */
  async function addWeightsOf({ id, loads = [] }, before) {
    const isNew = (kg) => !before?.loads.some((load) => load.kg === kg);
    const weightsKg = unlistedWeights(loads, profile).filter(isNew);
    if (weightsKg.length === 0) return;
    await changeProfile({ added: { dumbbellsKg: weightsKg } });
    await setAdded({ logId: id, weightsKg });
  }

  async function decline() {
    await changeProfile({ removed: { dumbbellsKg: added.weightsKg } });
    await keep();
  }

  return { added, addWeightsOf, keep, decline };
}
