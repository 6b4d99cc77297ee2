import { CHOICE_FILTERS } from '@fourte/rules/classes/filters';
import Zap from 'lucide-react-native/icons/zap';
import { toggled } from '@/lib/lists';
import { Chip } from '@/shared/components/controls/Chip';
import { SWITCH_LABELS } from '../utils/filterParams';

/** One filter's choices, each with the number of classes that it gives. */
export function ChoiceChips({ filter, library: { filters, counts, change } }) {
  return Object.entries(CHOICE_FILTERS[filter].choices).map(([choice, label]) => (
    <Chip
      key={choice}
      label={`${label} ${counts[filter][choice]}`}
      selected={filters[filter].includes(choice)}
      onPress={() => change({ [filter]: toggled(filters[filter], choice) })}
    />
  ));
}

export function SwitchChips({
  names = Object.keys(SWITCH_LABELS),
  library: { filters, counts, change },
}) {
  return names.map((name) => (
    <Chip
      key={name}
      icon={name === 'express' ? Zap : undefined}
      label={`${SWITCH_LABELS[name]} ${counts[name]}`}
      selected={filters[name]}
      onPress={() => change({ [name]: !filters[name] })}
    />
  ));
}
