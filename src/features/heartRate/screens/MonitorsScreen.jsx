import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { MonitorCard } from '../components/MonitorCard';
import { ZonesSection } from '../components/ZonesSection';
import { useMonitors } from '../hooks/useMonitors';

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
