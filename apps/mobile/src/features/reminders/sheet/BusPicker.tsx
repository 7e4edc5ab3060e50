import type { RideCandidate } from '@lailo/transit/reminders';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Button, Card, Icon, Plate, Row, type RowProps } from '../../../kit/index.ts';
import type { Place } from './place.ts';

function Option({ chosen, ...row }: RowProps & { chosen: boolean }): ReactElement {
  const mark = <Icon glyph={chosen ? CircleCheck : Circle} colour={chosen ? 'brand' : 'muted'} />;
  return <Row {...row} role="radio" aria-checked={chosen} trailing={mark} />;
}

interface BusPickerProps {
  place: Place;
  candidates: readonly RideCandidate[];
  /** Names the choice of no plate, where there is one. */
  unplated: string | undefined;
  value: string | null;
  onChange(plate: string | null): void;
}

export function BusPicker({
  place,
  candidates,
  unplated,
  value,
  onChange,
}: BusPickerProps): ReactElement {
  const { t, say } = useWords();
  const [unfolded, setUnfolded] = useState(false);
  // The rider is most often waiting for the next bus, or has just boarded the one before it.
  const likely = [candidates[0], candidates.find(({ upstream }) => !upstream)];
  const shown = candidates.filter(
    (each) => unfolded || likely.includes(each) || each.vehicle.plate === value,
  );

  function wordWhere({ stopsAway, upstream }: RideCandidate): string {
    if (!upstream) return t('reminders.busGone');
    return stopsAway === 0 ? t('reminders.busHere') : t('reminders.busAway', { count: stopsAway });
  }

  function wordNear({ vehicle }: RideCandidate): string | undefined {
    const pattern = place.patterns.find(({ id }) => id === vehicle.patternId);
    const call = pattern?.calls[vehicle.nearStopOrder - 1];
    return call && t('reminders.busNear', { stop: say(call.stop.name) });
  }

  return (
    <Card role="radiogroup" aria-label={t('reminders.whichBus')}>
      {!!unplated && <Option title={unplated} chosen={!value} onPress={() => onChange(null)} />}
      {shown.map((candidate) => {
        const { plate } = candidate.vehicle;
        return (
          <Option
            key={plate}
            leading={<Plate plate={plate} />}
            title={wordWhere(candidate)}
            caption={wordNear(candidate)}
            chosen={plate === value}
            onPress={() => onChange(plate)}
          />
        );
      })}
      {shown.length < candidates.length && (
        <Button look="quiet" label={t('reminders.otherBuses')} onPress={() => setUnfolded(true)} />
      )}
    </Card>
  );
}
