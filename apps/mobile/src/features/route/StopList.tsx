import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { PullToRefresh } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { CallRow } from './CallRow.tsx';
import type { DiagramRow, DiagramViewProps } from './useRouteDiagram.ts';

/** The stops before the rider's own show which bus is coming. */
const STOPS_BEFORE = 4;

/** Recycled cells lie in no order, and a bus on a row's top edge must cover the line above. */
function LayeredCell({ index, style, ...cell }: ViewProps & { index: number }): ReactElement {
  return <View {...cell} style={[style, { zIndex: index }]} />;
}

export function StopList({ diagram, onCallPress }: DiagramViewProps): ReactElement {
  const list = useRef<FlashListRef<DiagramRow>>(null);
  const dragged = useRef(false);
  const topIndex = Math.max(0, diagram.openingCall.order - 1 - STOPS_BEFORE);
  const [openedAt] = useState(topIndex);

  // The phone's first fix can come after the list has opened.
  useEffect(() => {
    if (topIndex !== openedAt && !dragged.current)
      void list.current?.scrollToIndex({ index: topIndex });
  }, [openedAt, topIndex]);

  return (
    <FlashList
      ref={list}
      data={diagram.rows}
      keyExtractor={(row) => String(row.call.order)}
      renderItem={({ item }) => <CallRow {...item} onPress={onCallPress} />}
      CellRendererComponent={LayeredCell}
      initialScrollIndex={openedAt || undefined}
      onScrollBeginDrag={() => (dragged.current = true)}
      contentContainerStyle={styles.content}
      refreshControl={diagram.live && <PullToRefresh refresh={diagram.live.refresh} />}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: gap.lg, paddingBottom: gap.xs } });
