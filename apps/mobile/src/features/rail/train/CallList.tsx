import { expectedCalls, whereaboutsOf, type TrainDetail } from '@lailo/transit/rail';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useClock } from '../../../hooks/useClock.ts';
import { Card } from '../../../kit/index.ts';
import { TrainCallRow, type Stretch } from './TrainCallRow.tsx';

/** Every call on the route line, with the rider's part in colour. */
export function CallList({ detail }: { detail: TrainDetail }): ReactElement {
  const whereabouts = useClock((now) => whereaboutsOf(detail, now));
  const { position } = whereabouts;
  const { ride } = detail;

  function stretchAfter(index: number): Stretch {
    if (index < 0 || index === detail.calls.length - 1) return 'none';
    return !ride || (ride.board <= index && index < ride.alight) ? 'ridden' : 'other';
  }

  return (
    <Card>
      <View>
        {expectedCalls(detail, whereabouts).map((call, index) => (
          <TrainCallRow
            key={index}
            {...call}
            kind={detail.train.kind}
            above={stretchAfter(index - 1)}
            below={stretchAfter(index)}
            rider={(index === ride?.board && 'board') || (index === ride?.alight && 'alight')}
            train={(position === index && 'at') || (position === index - 0.5 && 'heading')}
          />
        ))}
      </View>
    </Card>
  );
}
