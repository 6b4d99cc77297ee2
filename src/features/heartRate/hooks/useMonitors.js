import { useMemo } from 'react';
import { newId } from '@/lib/newId';
import { bluetoothHeartRate } from '@/services/heartRate/bluetoothHeartRate';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { useRecords } from '@/shared/state/useRecords';
import { useServices } from '@/shared/state/useServices';

/**
 * One `{kind, source, record, id}` for each kind of monitor. `source` is missing where this device
 * can't use the kind, `record` until she links one, and `id` until this device knows how to reach it.
 */
export function useMonitors() {
  const { myzone, clock } = useServices();
  const { items, save, remove } = useRecords('device');
  // Each phone and browser has its own id for the same Bluetooth monitor, and its own permission.
  const [pairing, setPairing] = useDeviceValue('bluetoothPairing');

  const monitors = useMemo(() => {
    const newestFirst = [...items].sort((a, b) => Date.parse(b.linkedAt) - Date.parse(a.linkedAt));
    const paired = items.find(({ id }) => id === pairing?.recordId);
    const strap = paired ?? newestFirst.find(({ kind }) => kind === 'ble_hr');
    const belt = newestFirst.find(({ kind }) => kind === 'myzone');
    return [
      { kind: 'ble_hr', source: bluetoothHeartRate, record: strap, id: paired && pairing.id },
      { kind: 'myzone', source: myzone, record: belt, id: belt?.externalId },
    ];
  }, [items, pairing, myzone]);

  async function link({ kind, record }, { id, name }) {
    const recordId = record?.id ?? newId();
    const linkedAt = new Date(clock.now()).toISOString();
    if (kind === 'ble_hr') await setPairing({ recordId, id });
    // Some monitors pad their name with NUL, which can't be saved.
    await save({ id: recordId, kind, externalId: id, name: name?.replaceAll('\0', ''), linkedAt });
  }

  const unlink = ({ kind }) =>
    remove(...items.filter((item) => item.kind === kind).map(({ id }) => id));

  const hasMonitor = monitors.some(({ source, record }) => source && record);
  return { monitors, hasMonitor, link, unlink };
}
