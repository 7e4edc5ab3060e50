import { callKey, type Eta } from '@lailo/transit';
import { countRoutes, leadingServices, type StopEntry } from '@lailo/transit/nearby';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Card, Icon, Inline, Tag, Touchable } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { ServiceRow } from '../arrivals/ServiceRow.tsx';
import type { ArrivalOrder } from '../arrivals/useArrivalOrder.ts';
import { EntryHeading } from './EntryHeading.tsx';

const SHOWN_ROUTES = 3;

export interface StopTimes {
  etas: Map<string, Eta> | undefined;
  loading: boolean;
  sort: ArrivalOrder['sort'];
}

/** A stop with its soonest few routes. */
export const StopCard = memo(function StopCard({
  entry,
  times,
}: {
  entry: StopEntry;
  times: StopTimes;
}): ReactElement {
  const { t, say, sentence, distance } = useWords();
  const { navigate } = useNavigation();
  const { stop, services } = entry;
  const way = stop.heading && t(`common.headings.${stop.heading}`);
  const shown = leadingServices(times.sort(services), SHOWN_ROUTES);
  const routes = countRoutes(services);
  const open = (): void => navigate('Stop', { stopId: stop.id });

  return (
    <Card>
      <Touchable aria-label={sentence(say(stop.name), way, distance(entry.metres))} onPress={open}>
        <EntryHeading entry={entry}>{way && <Tag label={way} />}</EntryHeading>
      </Touchable>
      {shown.map((service, slot) => (
        // Keyed by slot, so that a recycled card reuses its rows.
        <ServiceRow
          key={slot}
          service={service}
          eta={times.etas?.get(callKey(service))}
          loading={times.loading}
        />
      ))}
      {routes > countRoutes(shown) && (
        <Touchable onPress={open}>
          <Inline style={styles.more}>
            <Caption bold colour="brand">
              {t('nearby.allRoutes', { routes })}
            </Caption>
            <Icon glyph={ChevronRight} size={16} colour="brand" />
          </Inline>
        </Touchable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  more: { justifyContent: 'space-between', paddingHorizontal: gap.md },
});
