import { callKey, type Eta } from '@lailo/transit';
import { isRouteOf } from '@lailo/transit/favourites';
import { useNavigation } from '@react-navigation/native';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords, type Words } from '../../i18n/useWords.ts';
import { Button, Card, Icon, Inline, Row } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { ServiceRow } from '../arrivals/ServiceRow.tsx';
import { useOpenNearby } from '../nearby/useOpenNearby.ts';
import { ReminderBell } from '../reminders/ReminderBell.tsx';
import { CardHeading } from './CardHeading.tsx';
import { SwipeToDelete } from './SwipeToDelete.tsx';
import { useFavouriteActions } from './useFavouriteActions.ts';
import type { BoardEntry } from './useFavouriteBoard.ts';

/** Of a stop that hasn't been narrowed. */
const ROWS_SHOWN = 3;

/** Says what a new bundle has taken away, if anything. */
function wordLoss({ t, say, sentence }: Words, { favourite, calling }: BoardEntry): string | null {
  if (!calling) return null;
  if (calling.length === 0) return t('favourites.stopGone');
  const gone = favourite.routes
    .filter((mark) => !calling.some((service) => isRouteOf(service, mark)))
    .map(({ name }) => say(name));
  return gone.length > 0 ? t('favourites.routeGone', { routes: sentence(...gone) }) : null;
}

interface FavouriteCardProps {
  entry: BoardEntry;
  etas: Map<string, Eta> | undefined;
  loading: boolean;
  onEdit(id: string): void;
}

export function FavouriteCard({ entry, etas, loading, onEdit }: FavouriteCardProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const openNearby = useOpenNearby();
  const { remove } = useFavouriteActions();
  const { favourite, calling, services } = entry;
  const shown = favourite.routes.length > 0 ? services : services.slice(0, ROWS_SHOWN);
  const loss = wordLoss(words, entry);
  const edit = (): void => onEdit(favourite.id);
  const openStop = (): void => navigate('Stop', { stopId: favourite.stop.id });

  return (
    <SwipeToDelete onDelete={() => remove(favourite)}>
      <Card testID="favourite">
        <CardHeading
          favourite={favourite}
          onOpen={calling?.length ? openStop : edit}
          onEdit={edit}
        />
        {shown.map((service) => (
          <ServiceRow
            key={callKey(service)}
            service={service}
            eta={etas?.get(callKey(service))}
            loading={loading}
            Action={ReminderBell}
          />
        ))}
        {!!loss && <Row leading={<Icon glyph={MapPinOff} colour="soon" />} title={loss} />}
        {calling?.length === 0 && (
          <Button
            look="quiet"
            label={t('favourites.findReplacement')}
            onPress={() => openNearby({ ...favourite.stop, name: words.say(favourite.stop.name) })}
          />
        )}
        {shown.length < services.length && (
          <Inline wrap style={styles.footer}>
            <Button
              look="quiet"
              label={t('favourites.moreRoutes', { count: services.length - shown.length })}
              onPress={openStop}
            />
            <Button
              look="quiet"
              glyph={ListFilter}
              label={t('favourites.chooseRoutes')}
              onPress={edit}
            />
          </Inline>
        )}
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between', paddingHorizontal: gap.xs },
});
