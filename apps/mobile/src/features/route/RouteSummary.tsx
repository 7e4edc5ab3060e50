import type { Call, Direction, Pattern, Route } from '@lailo/transit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, routeTitle, Stack, Text } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { useRouteSummary } from './useRouteSummary.ts';

interface RouteSummaryProps {
  route: Route;
  patterns: Pattern[];
  direction: Direction;
  riderCall: Call | undefined;
}

/** What the header says under the route's number. With large text it scrolls with the stops. */
export function RouteSummary({
  route,
  patterns,
  direction,
  riderCall,
}: RouteSummaryProps): ReactElement {
  const { detail } = routeTitle(useWords().say(route.name));
  return (
    <Stack style={styles.summary}>
      {!!detail && <Text variant="control">{detail}</Text>}
      <Caption>{useRouteSummary(route, patterns, direction, riderCall)}</Caption>
    </Stack>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: gap.md, paddingBottom: gap.xl } });
