import { countOf } from '@fourte/rules/basics/text';
import { DIETS, MOST_PEOPLE_COOKED_FOR } from '@fourte/rules/profile/answers';
import ChefHat from '@lucide/icons/icons/chef-hat';
import { useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { Row } from '@/shared/components/controls/Row';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Section } from '@/shared/components/layout/Section';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { useProfile } from '@/shared/state/useProfile';
import { text } from '@/shared/theme';
import { Stepper } from './Stepper';

const describePeople = (count) => countOf(count, 'person', 'people');

function DietSheet({ answers, onClose }) {
  const { changeProfile } = useProfile();
  const [changes, setChanges] = useState({});
  const { diet, cooksFor } = { ...answers, ...changes };
  const hasChanges = diet !== answers.diet || cooksFor !== answers.cooksFor;
  const save = useAction(async () => {
    if (hasChanges) await changeProfile(changes);
    onClose();
  });

  return (
    <Sheet
      title="How you eat"
      hasChanges={hasChanges}
      onClose={onClose}
      footer={
        <>
          <FieldError message={save.failure} />
          <Button label="Save" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <Section title="Your diet">
        <ChipChoice
          label="Your diet"
          options={DIETS}
          value={diet}
          onChange={(chosen) => setChanges({ ...changes, diet: chosen })}
        />
        <Text style={text.secondary}>We’ll replace the meals that don’t suit it.</Text>
      </Section>
      <Section title="You cook for">
        <Stepper
          label={describePeople(cooksFor)}
          things="people"
          value={cooksFor}
          most={MOST_PEOPLE_COOKED_FOR}
          onChange={(count) => setChanges({ ...changes, cooksFor: count })}
        />
        <Text style={text.secondary}>
          Count yourself. Recipes and shopping amounts follow this.
        </Text>
      </Section>
    </Sheet>
  );
}

/** Her diet and how many she cooks for, and the way to change them. */
export function DietRow() {
  const { diet = 'anything', cooksFor = 1 } = useProfile().profile;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={ChefHat}
        title={`Your diet: ${DIETS[diet].toLowerCase()}`}
        detail={`Cooking for ${describePeople(cooksFor)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DietSheet answers={{ diet, cooksFor }} onClose={() => setIsOpen(false)} />}
    </>
  );
}
