import { isRide, type Leg, type WalkLeg } from '@lailo/transit/plan';
import Footprints from 'lucide-react-native/icons/footprints';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../i18n/useWords.ts';
import { Caption, Card, Icon, Inline, LiveBanner } from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import type { ItineraryParams } from '../ItineraryScreen.tsx';
import { useRideEtas, type RideEtas } from '../useRideEtas.ts';
import { Junction } from './Junction.tsx';
import { RideStep } from './RideStep.tsx';
import { Track } from './Track.tsx';

function WalkStep({ walk }: { walk: WalkLeg }): ReactElement {
  const { t, dotted, distance, duration } = useWords();
  const way = walk.metres > 0 ? distance(walk.metres) : t('plan.withinStation');
  return (
    <Inline style={styles.walk}>
      <Icon glyph={Footprints} size={16} colour="muted" />
      <Caption>{dotted(t('plan.walk', { duration: duration(walk.durationMin) }), way)}</Caption>
    </Inline>
  );
}

function Step({ leg, live }: { leg: Leg; live: RideEtas | undefined }): ReactElement {
  return isRide(leg) ? <RideStep ride={leg} live={live} /> : <WalkStep walk={leg} />;
}

export function Timeline({ itinerary: { legs }, liveLeg }: ItineraryParams): ReactElement {
  const followed: Leg | undefined = legs[liveLeg ?? -1];
  const live = useRideEtas(followed && isRide(followed) ? [followed] : []);
  return (
    <>
      {followed && <LiveBanner live={live} />}
      <Card>
        <View style={styles.timeline}>
          {legs.map((leg, index) => (
            <Fragment key={index}>
              <Junction before={legs[index - 1]} after={leg} />
              <Track leg={leg}>
                <Step leg={leg} live={leg === followed ? live : undefined} />
              </Track>
            </Fragment>
          ))}
          <Junction before={legs[legs.length - 1]} after={undefined} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingVertical: gap.sm, paddingLeft: gap.sm },
  walk: { paddingVertical: gap.sm },
});
