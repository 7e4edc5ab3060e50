import { sitesOutside, type SiteOutside } from '@lailo/network/outside';
import type { Station, Stop } from '@lailo/transit';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Card, Icon, Row, SectionTitle, Stack, useLargeText } from '../../kit/index.ts';
import { MODE_GLYPHS } from '../places/mode-glyphs.ts';
import { useOpenStop } from '../places/useOpenStop.ts';
import { wordRoutes } from '../places/wording.ts';

function SiteRow({ stop, metres, routes }: SiteOutside): ReactElement {
  const words = useWords();
  const { t, say, dotted, distance } = words;
  const openStop = useOpenStop();
  return (
    <Row
      stacked={useLargeText()}
      leading={<Icon glyph={MODE_GLYPHS[stop.kind]} colour="brand" />}
      title={say(stop.name)}
      caption={dotted(
        stop.kind !== 'bus' && t(`common.modes.${stop.kind}`),
        wordRoutes(words, routes),
      )}
      trailing={<Caption>{distance(metres)}</Caption>}
      onPress={() => openStop(stop)}
    />
  );
}

/** The other stations and the bus stops around a station, under a heading. */
export function Outside({ station }: { station: Stop | Station }): ReactElement | null {
  const { t } = useWords();
  const sites = useBundled(sitesOutside, [station]);
  if (!sites?.length) return null;
  return (
    <Stack space="sm">
      <SectionTitle>{t('rail.outside.title', { context: station.kind })}</SectionTitle>
      <Card>
        {sites.map((site) => (
          <SiteRow key={`${site.stop.kind} ${site.stop.id}`} {...site} />
        ))}
      </Card>
    </Stack>
  );
}
