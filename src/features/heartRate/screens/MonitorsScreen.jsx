import { localDay } from '@fourte/rules/basics/days';
import Bluetooth from '@lucide/icons/icons/bluetooth';
import HeartPulse from '@lucide/icons/icons/heart-pulse';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Disc } from '@/shared/components/display/Disc';
import { Card } from '@/shared/components/layout/Card';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { Notice } from '@/shared/components/status/Notice';
import { monitorKinds } from '@/shared/copy/heartRate';
import { arrange, colors, spacing, text } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';
import { LinkMonitorSheet } from '../components/LinkMonitorSheet';
import { ZonesSection } from '../components/ZonesSection';
import { useMonitors } from '../hooks/useMonitors';

const ICONS = { ble_hr: Bluetooth, myzone: HeartPulse };

function statusOf({ kind, record, id }) {
  if (!record) return monitorKinds[kind].detail;
  return id ? `Linked ${formatDay(localDay(record.linkedAt), 'year')}` : 'Linked on another device';
}

function MonitorCard({ monitor }) {
  const { kind, source, record, id } = monitor;
  const { title, unavailable } = monitorKinds[kind];
  const { unlink } = useMonitors();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <Card>
      <View style={styles.heading}>
        <Disc icon={ICONS[kind]} color={id && colors.success} />
        <View style={arrange.fill}>
          <Text style={text.subheading}>{record?.name || title}</Text>
          <Text style={text.secondary}>{statusOf(monitor)}</Text>
        </View>
      </View>
      {!source && <Notice message={unavailable} />}
      {source && !id && (
        <Button label={`Link ${title}`} variant="secondary" onPress={() => setSheet('link')} />
      )}
      {record && (
        <Button label={`Unlink ${title}`} variant="danger" onPress={() => setSheet('unlink')} />
      )}
      {sheet === 'link' && <LinkMonitorSheet monitor={monitor} onClose={close} />}
      {sheet === 'unlink' && (
        <ConfirmSheet
          destructive
          title={`Unlink your ${title}?`}
          message="Classes will stop showing its heart rate. Your past workouts keep theirs."
          confirmLabel="Unlink"
          onConfirm={() => unlink(monitor)}
          onClose={close}
        />
      )}
    </Card>
  );
}

export function MonitorsScreen() {
  const { monitors, hasMonitor } = useMonitors();
  return (
    <Page back width="page" eyebrow="Settings" title="Heart rate monitors">
      <Columns
        first={
          <Section title="Your monitors">
            {monitors.map((monitor) => (
              <MonitorCard key={monitor.kind} monitor={monitor} />
            ))}
          </Section>
        }
        second={<ZonesSection hasMonitor={hasMonitor} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { ...arrange.row, gap: spacing.md },
});
