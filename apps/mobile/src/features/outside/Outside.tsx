import { sitesOutside, type SiteOutside } from '@lailo/network/outside';
import type { LatLon } from '@lailo/transit';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Card, Icon, Row, SectionTitle, Stack } from '../../kit/index.ts';
import { MODE_GLYPHS } from '../places/mode-glyphs.ts';
import { useOpenStop } from '../places/useOpenStop.ts';

const NAMED_ROUTES = 4;

function SiteRow({ stop, metres, routes }: SiteOutside): ReactElement {
  const { t, say, dotted, distance } = useWords();
  const openStop = useOpenStop();
  return (
    <Row
      leading={<Icon glyph={MODE_GLYPHS[stop.kind]} colour="brand" />}
      title={say(stop.name)}
      caption={dotted(
        stop.kind === 'metro' && t('common.modes.metro'),
        ...routes.slice(0, NAMED_ROUTES).map((route) => say(route.name)),
        routes.length > NAMED_ROUTES && t('rail.outside.more', { count: routes.length }),
      )}
      trailing={<Caption>{distance(metres)}</Caption>}
      onPress={() => openStop(stop)}
    />
  );
}

interface OutsideProps {
  position: LatLon;
  /** The metro station that the rider is already looking at. */
  exceptSiteId?: number;
}

/** The metro stations and bus stops around a station, under a heading. */
export function Outside({ position, exceptSiteId }: OutsideProps): ReactElement | null {
  const { t } = useWords();
  const sites = useBundled(sitesOutside, [{ lat: position.lat, lon: position.lon }]);
  const others = sites?.filter(({ stop }) => stop.siteId !== exceptSiteId);
  if (!others?.length) return null;
  return (
    <Stack space="sm">
      <SectionTitle>{t('rail.outside.title')}</SectionTitle>
      <Card>
        {others.map((site) => (
          <SiteRow key={site.stop.id} {...site} />
        ))}
      </Card>
    </Stack>
  );
}
