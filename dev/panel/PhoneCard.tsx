import type { Permission } from '@lailo/mobile/src/ports/permission.ts';
import type { ReactNode } from 'react';
import { usePhone } from '../browser/phone.ts';
import { Card, Choice, Select } from './parts.tsx';
import { steerPhone } from './phone-frame.ts';
import { ABROAD, PLACES } from './places.ts';

const SPOTS = [...Object.values(PLACES), ABROAD];
const PERMISSIONS: [Permission, string][] = [
  ['granted', 'Allow'],
  ['askable', 'Ask'],
  ['denied', 'Deny'],
];
const CONNECTIONS: [boolean, string][] = [
  [true, 'Online'],
  [false, 'Offline'],
];
const TEXT_SIZES = [1, 1.3, 1.6, 2].map((scale): [number, string] => [scale, `${scale * 100}%`]);

function moveTo(label: string): void {
  const spot = SPOTS.find((candidate) => candidate.label === label);
  steerPhone({ position: spot ? { lat: spot.lat, lon: spot.lon } : null });
}

export function PhoneCard(): ReactNode {
  const phone = usePhone();
  const spot = SPOTS.find(({ lat }) => lat === phone.position?.lat);

  return (
    <Card title="Phone">
      <Select label="Place me in" value={spot?.label ?? ''} onChange={moveTo}>
        {SPOTS.map(({ label }) => (
          <option key={label}>{label}</option>
        ))}
        <option value="">No position fix</option>
      </Select>
      <Choice
        label="Network"
        value={phone.online}
        options={CONNECTIONS}
        onChange={(online) => steerPhone({ online })}
      />
      <Choice
        label="Location"
        value={phone.locationPermission}
        options={PERMISSIONS}
        onChange={(locationPermission) => steerPhone({ locationPermission })}
      />
      <Choice
        label="Notifications"
        value={phone.notificationPermission}
        options={PERMISSIONS}
        onChange={(notificationPermission) => steerPhone({ notificationPermission })}
      />
      <Choice
        label="Text size"
        value={phone.fontScale}
        options={TEXT_SIZES}
        onChange={(fontScale) => steerPhone({ fontScale })}
      />
    </Card>
  );
}
