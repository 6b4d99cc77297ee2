import { trainingAnswersSchema } from '@fourte/rules/schemas/profile';
import { Text } from 'react-native';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useProfile } from '@/shared/state/useProfile';
import { text } from '@/shared/theme';

export function AnswerSheet({ question: { title, intro, fields, Answers }, onClose }) {
  const { profile, changeProfile } = useProfile();
  const form = useSchemaForm({
    schema: trainingAnswersSchema,
    defaultValues: profile,
    async onSubmit(answers) {
      await changeProfile(Object.fromEntries(fields.map((field) => [field, answers[field]])));
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <Text style={text.secondary}>{intro}</Text>
      <Answers form={form} />
    </Sheet>
  );
}
