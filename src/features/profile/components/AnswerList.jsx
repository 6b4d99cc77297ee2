import { Fragment } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { toggled } from '@/lib/lists';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { Disc } from '@/shared/components/display/Disc';
import { FieldError } from '@/shared/components/forms/FieldError';
import { arrange } from '@/shared/theme';

/**
 * One field's options. A field that holds a list takes several, and there `none` stands for the empty list.
 *
 * @param [props.followUps] - What to ask beneath an option while it is chosen.
 */
export function AnswerList({ control, name, label, titles, details, followUps }) {
  const { field, fieldState } = useController({ control, name });
  const takesSeveral = Array.isArray(field.value);

  function stateOf(option) {
    if (!takesSeveral) return { selected: field.value === option, next: option };
    if (option === 'none') return { selected: field.value.length === 0, next: [] };
    return { selected: field.value.includes(option), next: toggled(field.value, option) };
  }

  return (
    <View role={takesSeveral ? 'group' : 'radiogroup'} aria-label={label} style={arrange.stack}>
      {Object.entries(titles).map(([option, title]) => {
        const { selected, next } = stateOf(option);
        const { icon, detail } = details[option];
        return (
          <Fragment key={option}>
            <OptionRow
              role={takesSeveral ? 'checkbox' : 'radio'}
              title={title}
              detail={detail}
              leading={icon && <Disc icon={icon} />}
              selected={selected}
              onPress={() => field.onChange(next)}
            />
            {selected && followUps?.[option]}
          </Fragment>
        );
      })}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
