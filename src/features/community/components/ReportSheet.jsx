import { REPORT_REASONS } from '@fourte/rules/schemas/community';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { Notice } from '@/shared/components/status/Notice';
import { communityCopy } from '@/shared/copy/community';
import { useAction } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/state/useServices';
import { arrange } from '@/shared/theme';

/** Reports the post, comment or member at `path`. `onGone` is called if the server no longer has it. */
export function ReportSheet({ title, path, onGone, onClose }) {
  const { api } = useServices();
  const [reason, setReason] = useState(null);
  const [isSent, setIsSent] = useState(false);
  const report = useAction(async () => {
    await api.post(`${path}/report`, { reason }).catch((error) => {
      if (error.status === 404) onGone?.();
      throw error;
    });
    setIsSent(true);
  });

  if (isSent) {
    return (
      <Sheet
        title="Report sent"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Notice tone="success" icon={CircleCheck} message={communityCopy.reported} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label="Send report" disabled={!reason} busy={report.busy} onPress={report.run} />
      }
    >
      <View role="radiogroup" aria-label="Reason" style={arrange.stack}>
        {Object.entries(REPORT_REASONS).map(([option, label]) => (
          <OptionRow
            key={option}
            title={label}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <FieldError message={report.failure} />
    </Sheet>
  );
}
