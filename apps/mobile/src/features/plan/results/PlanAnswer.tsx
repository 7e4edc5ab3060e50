import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Banner, Button, EmptyState, ScreenScroll, SkeletonRows } from '../../../kit/index.ts';
import type { Trip } from '../trip.ts';
import { usePlan, type PlanEnquiry } from '../usePlan.ts';
import { ItineraryList } from './ItineraryList.tsx';
import { RailCard } from './RailCard.tsx';

/** Each problem's drawing, and the end to change. */
const PROBLEMS = {
  samePlace: { glyph: MapPinCheck, end: 'to' },
  noStopNearOrigin: { glyph: MapPinOff, end: 'from' },
  noStopNearDestination: { glyph: MapPinOff, end: 'to' },
  noWay: { glyph: RouteOff, end: 'to' },
  outdated: { glyph: RouteOff, end: 'to' },
} as const;

interface PlanAnswerProps {
  enquiry: PlanEnquiry;
  onFound(): void;
  onPick(end: keyof Trip): void;
}

export function PlanAnswer({ enquiry, onFound, onPick }: PlanAnswerProps): ReactElement {
  const { t } = useWords();
  const { answer, unreachable, refresh } = usePlan(enquiry);
  const found = typeof answer === 'object';
  const retry = { label: t('common.retry'), onPress: () => void refresh() };

  const noteFound = useEffectEvent(onFound);
  useEffect(() => {
    if (found) noteFound();
  }, [found, enquiry.id]);

  function renderAnswer(): ReactElement {
    if (found) return <ItineraryList plan={answer} isForNow={enquiry.leaveAt === undefined} />;
    if (answer) {
      const { glyph, end } = PROBLEMS[answer];
      return (
        <EmptyState glyph={glyph} message={t(`plan.problems.${answer}`)}>
          <Button look="secondary" label={t(`plan.choose.${end}`)} onPress={() => onPick(end)} />
        </EmptyState>
      );
    }
    if (!unreachable) return <SkeletonRows />;
    return (
      <EmptyState glyph={WifiOff} message={t('common.needsConnection')}>
        <Button look="secondary" {...retry} />
      </EmptyState>
    );
  }

  return (
    <ScreenScroll key={enquiry.id} refresh={refresh}>
      {found && unreachable && (
        <Banner glyph={WifiOff} message={t('common.needsConnection')} action={retry} />
      )}
      <RailCard from={enquiry.from} to={enquiry.to} />
      {renderAnswer()}
    </ScreenScroll>
  );
}
