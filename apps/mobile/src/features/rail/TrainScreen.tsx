import { trainDetailSchema, type TrainQuery } from '@lailo/contract/rail';
import type { TrainDetail } from '@lailo/transit/rail';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Card, Header, Row, Screen, ScreenScroll, SectionTitle } from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { RailBanners } from './RailBanners.tsx';
import { CallList } from './train/CallList.tsx';
import { FareTable } from './train/FareTable.tsx';
import { TrainOverview } from './train/TrainOverview.tsx';
import { Unanswered } from './Unanswered.tsx';
import { useRail } from './useRail.ts';
import { useStationNames } from './useStations.ts';
import { wordTrain } from './wording.ts';

export type TrainParams = TrainQuery;

function TrainSections({ detail }: { detail: TrainDetail }): ReactElement {
  const { t } = useWords();
  return (
    <>
      <TrainOverview detail={detail} />
      <SectionTitle>{t('rail.train.calls')}</SectionTitle>
      <CallList detail={detail} />
      {!!detail.ride?.fares.length && (
        <>
          <SectionTitle>{t('rail.train.fares')}</SectionTitle>
          <FareTable fares={detail.ride.fares} />
        </>
      )}
      {!!detail.note && (
        <>
          <SectionTitle>{t('rail.train.notes')}</SectionTitle>
          <Card>
            <Row title={detail.note} />
          </Card>
        </>
      )}
    </>
  );
}

export function TrainScreen({ route: { params } }: ScreenProps<'Train'>): ReactElement {
  const words = useWords();
  const { t } = words;
  const nameOf = useStationNames();
  const live = useRail<TrainDetail>('/rail/train', trainDetailSchema, params);
  const detail = live.data;

  return (
    <Screen
      head={
        <Header
          title={
            detail
              ? wordTrain(words, detail.train)
              : t('rail.train.title', { trainNo: params.trainNo })
          }
          subtitle={words.dotted(
            detail && t('common.towards', { place: nameOf(params.kind, detail.train.terminus) }),
            detail?.line && t(`rail.lines.${detail.line}`),
            words.day(params.date),
          )}
        />
      }
    >
      <ScreenScroll refresh={live.refresh}>
        <RailBanners kind={params.kind} live={live} />
        {detail ? <TrainSections detail={detail} /> : <Unanswered live={live} />}
      </ScreenScroll>
    </Screen>
  );
}
