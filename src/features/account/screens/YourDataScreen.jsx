import Check from '@lucide/icons/icons/check';
import Download from '@lucide/icons/icons/download';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { saveFile } from '@/services/device/saveFile';
import { Row } from '@/shared/components/controls/Row';
import { Icon } from '@/shared/components/display/Icon';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Page } from '@/shared/components/layout/Page';
import { useAction } from '@/shared/hooks/useAction';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { colors } from '@/shared/theme';

const FILES = [
  {
    title: 'Workouts',
    detail: 'For a spreadsheet (CSV)',
    path: '/account/export/workouts.csv',
    file: { name: 'fourte-workouts.csv', type: 'text/csv' },
  },
  {
    title: 'Measurements',
    detail: 'For a spreadsheet (CSV)',
    path: '/account/export/measurements.csv',
    file: { name: 'fourte-measurements.csv', type: 'text/csv' },
  },
  {
    title: 'Everything',
    detail: 'Also your profile, lists, posts and messages (JSON)',
    path: '/account/export',
    file: { name: 'fourte-data.json', type: 'application/json' },
  },
];

function FileRow({ path, file, ...row }) {
  const { api } = useServices();
  const { sync } = useMemberData();
  const [isSaved, setIsSaved] = useState(false);
  const saving = useAction(async () => {
    // The server makes the file, so it must first have what she logged last.
    await sync();
    await saveFile({ ...file, bytes: await api.getFile(path) });
    setIsSaved(true);
  });
  const icon = isSaved ? Check : Download;
  const mark = saving.busy ? (
    <ActivityIndicator aria-hidden color={colors.accent} />
  ) : (
    <Icon icon={icon} color={colors.accent} />
  );
  return (
    <>
      <Row {...row} aria-busy={saving.busy} trailing={mark} onPress={saving.run} />
      <FieldError message={saving.failure} />
    </>
  );
}

export function YourDataScreen() {
  return (
    <Page
      back
      width="form"
      eyebrow="Settings"
      title="Download your data"
      intro="These files hold private details, so keep them somewhere safe."
    >
      {FILES.map((offer) => (
        <FileRow key={offer.path} {...offer} />
      ))}
    </Page>
  );
}
