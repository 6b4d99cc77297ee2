import { countOf } from '@fourte/rules/basics/text';
import { isPregnant } from '@fourte/rules/profile/lifeStage';
import Gauge from '@lucide/icons/icons/gauge';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Card } from '@/shared/components/layout/Card';
import { Section } from '@/shared/components/layout/Section';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Notice } from '@/shared/components/status/Notice';
import { heartRateCopy } from '@/shared/copy/heartRate';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, text } from '@/shared/theme';
import { useZones } from '../hooks/useZones';
import { BirthYearForm } from './BirthYearForm';
import { HeartRateTile } from './HeartRateTile';
import { LinkMonitorSheet } from './LinkMonitorSheet';

function ZoneRow({ zone }) {
  return (
    <View style={arrange.spread}>
      <View style={arrange.shrink}>
        <Text style={[text.subheading, { color: zone.color }]}>{zone.name}</Text>
        <Text style={text.caption}>{countOf(zone.points, 'effort point')} a minute</Text>
      </View>
      <Text style={text.label}>From {zone.fromBpm} bpm</Text>
    </View>
  );
}

function RateNowCard() {
  // A monitor takes one connection, which a class opened over this screen needs.
  const isFocused = useIsFocused();
  const [linking, setLinking] = useState(null);
  return (
    <Card style={arrange.spread}>
      <Text style={text.subheading}>Right now</Text>
      {isFocused && <HeartRateTile onConnect={setLinking} />}
      {linking && <LinkMonitorSheet monitor={linking} onClose={() => setLinking(null)} />}
    </Card>
  );
}

function ZonesCard() {
  const zones = useZones().filter(({ points }) => points > 0);
  const [isEditing, setIsEditing] = useState(false);
  const edit = () => setIsEditing(true);
  const close = () => setIsEditing(false);
  return (
    <>
      {zones.length === 0 ? (
        <EmptyCard
          {...heartRateCopy.noBirthYear}
          action={{ label: 'Add birth year', onPress: edit }}
        />
      ) : (
        <Card>
          {zones.map((zone) => (
            <ZoneRow key={zone.name} zone={zone} />
          ))}
          <Text style={text.caption}>Zones are an estimate from your age. Go by how you feel.</Text>
          <Button label="Change birth year" variant="quiet" onPress={edit} />
        </Card>
      )}
      {isEditing && (
        <Sheet title="Your birth year" onClose={close}>
          <BirthYearForm submitLabel="Save" onSaved={close} />
        </Sheet>
      )}
    </>
  );
}

export function ZonesSection({ hasMonitor }) {
  const { profile } = useProfile();
  return (
    <Section title="Your zones">
      {hasMonitor ? (
        <>
          <RateNowCard />
          {isPregnant(profile) ? (
            <Notice message="Pregnancy changes your heart rate, so we show no zones or points. Keep to a pace at which you’re able to talk." />
          ) : (
            <ZonesCard />
          )}
        </>
      ) : (
        <EmptyCard icon={Gauge} {...heartRateCopy.noMonitor} />
      )}
    </Section>
  );
}
