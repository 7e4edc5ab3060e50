import type { Language, RailKind } from '@lailo/transit';
import { TRAIN_FILTERS, whereaboutsOf, type TrainDetail } from '@lailo/transit/rail';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Button,
  Card,
  openOutside,
  Row,
  Tag,
  useLargeText,
  VehicleMarker,
} from '../../../kit/index.ts';
import { useStationNames } from '../useStations.ts';
import { punctualityMark } from '../wording.ts';
import { RideTimes } from './RideTimes.tsx';
import { wordWhereabouts } from './train-wording.ts';

const TRA_BOOKING = 'https://www.railway.gov.tw/tra-tip-web/tip/tip001/tip121/query';
const THSR_BOOKING = 'https://irs.thsrc.com.tw/IMINT/';
const BOOKING_SITES: Record<RailKind, Record<Language, string>> = {
  tra: { 'zh-Hant': TRA_BOOKING, en: `${TRA_BOOKING}?lang=EN_US` },
  thsr: { 'zh-Hant': `${THSR_BOOKING}?locale=tw`, en: `${THSR_BOOKING}?locale=en` },
};

export function TrainOverview({ detail }: { detail: TrainDetail }): ReactElement {
  const words = useWords();
  const { t } = words;
  const nameOf = useStationNames();
  const whereabouts = useClock((now) => whereaboutsOf(detail, now));
  const { stage, delay } = whereabouts;
  const { train } = detail;

  const names = detail.calls.map((call) => nameOf(train.kind, call.stationId));
  const basis = punctualityMark(words, delay, false) ?? { label: t('rail.train.byTimetable') };
  const bookable = TRAIN_FILTERS.reserved(train) && !train.chartered && stage !== 'cancelled';

  return (
    <Card>
      <RideTimes detail={detail} whereabouts={whereabouts} />
      <Row
        strong
        stacked={useLargeText() && stage === 'running'}
        leading={<VehicleMarker glyph={TrainFront} />}
        title={wordWhereabouts(words, whereabouts, names)}
        trailing={stage === 'running' && <Tag {...basis} />}
      />
      {bookable && (
        <Button
          role="link"
          look="quiet"
          glyph={ExternalLink}
          label={t('rail.train.book', { operator: t(`common.modes.${train.kind}`) })}
          onPress={() => openOutside(BOOKING_SITES[train.kind][words.language])}
        />
      )}
    </Card>
  );
}
