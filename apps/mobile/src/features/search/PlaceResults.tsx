import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import type { AddressSearch } from '../../hooks/useAddressSearch.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Banner, Button, Card, SectionTitle, SkeletonRows, Stack } from '../../kit/index.ts';
import { placeHit } from './hit.ts';
import { HitRow } from './HitList.tsx';

const ROWS = { first: 5, more: 20 };

interface PlaceResultsProps {
  text: string;
  search: AddressSearch;
}

/** Addresses, roads and landmarks, which come from the relay. */
export function PlaceResults({ text, search }: PlaceResultsProps): ReactElement {
  const { t } = useWords();
  const [expansion, setExpansion] = useState({ text, rows: ROWS.first });
  const rows = expansion.text === text ? expansion.rows : ROWS.first;
  const { status, matches, retry } = search;
  const title = t('search.groups.places');

  return (
    <Stack role="group" aria-label={title} aria-busy={status === 'loading'} space="sm">
      <SectionTitle>{title}</SectionTitle>
      {status === 'unreachable' && (
        <Banner
          glyph={WifiOff}
          message={t('common.needsConnection')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {status === 'loading' && matches.length === 0 && <SkeletonRows count={1} />}
      {matches.length > 0 && (
        <Card>
          {matches.slice(0, rows).map((match) => (
            <HitRow key={match.label} hit={placeHit(match)} />
          ))}
          {matches.length > rows && (
            <Button
              look="quiet"
              label={t('search.more.places')}
              onPress={() => setExpansion({ text, rows: rows + ROWS.more })}
            />
          )}
        </Card>
      )}
    </Stack>
  );
}
