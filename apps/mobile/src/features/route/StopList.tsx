import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import {
  startTransition,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { PullToRefresh, useNarrowerThan, useOpeningRow, useTextScale } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { CallRow } from './CallRow.tsx';
import type { DiagramRow, DiagramViewProps } from './useRouteDiagram.ts';

/** The stops before the rider's own show which bus is coming. */
const STOPS_BEFORE = 4;
const ROOM_FOR_TWO_ROWS = 180;
/** A bus lies on its row's top edge. Any more room would show a sliver of the ETA above. */
const ROOM_FOR_A_BUS = 10;
/** The list would otherwise fill its first screen two rows to a layout pass. */
const FIRST_SCREEN_AT_ONCE = { initialDrawBatchSize: 20 };
const DRAW_AHEAD = 250;
const SLIDE_IN_MS = 350;

const keyOf = (row: DiagramRow): string => String(row.call.order);

/** Recycled cells lie in no order, and a bus on a row's top edge must cover the line above. */
function LayeredCell({ index, style, ...cell }: ViewProps & { index: number }): ReactElement {
  return <View {...cell} style={[style, { zIndex: index }]} />;
}

interface StopListProps extends DiagramViewProps {
  header: ReactElement | null;
}

export function StopList({ diagram, onCallPress, header }: StopListProps): ReactElement {
  const dragged = useRef(false);
  const scale = useTextScale();
  const viewOffset = -ROOM_FOR_A_BUS * scale;
  // Large text makes a row taller twice over: its lines are taller, and there are more of them.
  const stopsBefore = useNarrowerThan(ROOM_FOR_TWO_ROWS)
    ? 0
    : Math.floor(STOPS_BEFORE / scale ** 2);
  const topIndex = Math.max(0, diagram.openingCall.order - 1 - stopsBefore);
  const [openedAt] = useState(topIndex);
  const opening = useOpeningRow<DiagramRow>(openedAt, viewOffset);
  const list = opening.ref;
  const [drawDistance, setDrawDistance] = useState(0);
  const renderRow = useCallback<ListRenderItem<DiagramRow>>(
    ({ item }) => <CallRow {...item} onPress={onCallPress} />,
    [onCallPress],
  );

  // Rows off screen wait until the screen has slid in.
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDrawDistance(DRAW_AHEAD)), SLIDE_IN_MS);
    return () => clearTimeout(timer);
  }, []);

  // The phone's first fix can come after the list has opened. A glide would miss uneven rows.
  useEffect(() => {
    if (topIndex !== openedAt && !dragged.current)
      void list.current?.scrollToIndex({ index: topIndex, viewOffset, animated: scale === 1 });
  }, [list, openedAt, scale, topIndex, viewOffset]);

  return (
    <FlashList
      {...opening}
      data={diagram.rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={header}
      overrideProps={FIRST_SCREEN_AT_ONCE}
      drawDistance={drawDistance}
      CellRendererComponent={LayeredCell}
      onScrollBeginDrag={() => (dragged.current = true)}
      contentContainerStyle={styles.content}
      refreshControl={diagram.live && <PullToRefresh refresh={diagram.live.refresh} />}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: gap.lg, paddingBottom: gap.xs } });
