import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import {
  Inline,
  Leader,
  Plate,
  ROUTE_LINE_WIDTH,
  Tag,
  useCramped,
  useEtaPillWidth,
  useLargeText,
  VehicleMarker,
} from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';

interface ApproachingBusesProps {
  plates: string[];
  lastBus: boolean;
  /** Leaves the plates out, where the row's words need their room. */
  markerOnly: boolean;
}

/** Lies over the edge between two stops, so that a moving bus never moves a row. */
export function ApproachingBuses({
  plates,
  lastBus,
  markerOnly,
}: ApproachingBusesProps): ReactElement {
  const { t } = useWords();
  const largeText = useLargeText();
  const pillWidth = useEtaPillWidth();
  const left = gap.md + (largeText ? 0 : pillWidth + gap.sm);
  const platesThatFit = useCramped() ? 1 : 2;
  const shown =
    plates.length > 1 && plates.length + Number(lastBus) > platesThatFit
      ? [plates[0]!, `+${plates.length - 1}`]
      : plates;
  return (
    <Inline aria-hidden testID="bus" space="xs" style={[styles.overlay, { left }]}>
      <VehicleMarker />
      {!markerOnly && <Leader />}
      {lastBus && <Tag tone="lastBus" label={t('arrivals.lastBus')} />}
      {!markerOnly && shown.map((plate) => <Plate key={plate} plate={plate} />)}
    </Inline>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: -ROUTE_LINE_WIDTH / 2,
    right: gap.md,
    height: ROUTE_LINE_WIDTH,
    pointerEvents: 'none',
  },
});
