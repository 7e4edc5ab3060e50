import type { Route } from '@lailo/transit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { colourOfRoute, corner, inkOn, usePalette } from '../theme/index.ts';
import { FerryBadge } from './FerryBadge.tsx';
import { fitsBadge, splitRouteName, splitRouteNumber } from './route-number.ts';
import { Text } from './Text.tsx';
import { useLargeText, useTextScale } from './TextWindow.tsx';

const MAX_WIDTH = 84;

/** A short name on a colour, or outlined without one. */
export function Badge({ label, fill }: { label: string; fill?: string | undefined }): ReactElement {
  const palette = usePalette();
  const look = {
    maxWidth: MAX_WIDTH * useTextScale(),
    backgroundColor: fill,
    borderColor: fill ?? palette.text,
  };
  const [lead, rest] = splitRouteNumber(label);
  const text = { centred: true, numberOfLines: useLargeText() ? undefined : 3 };
  const ink = { color: fill ? inkOn(fill) : palette.text };
  return (
    <View style={[styles.badge, look]}>
      <Text
        variant={fitsBadge(lead) ? 'body' : 'tag'}
        bold
        {...text}
        style={[ink, !!rest && styles.number]}
      >
        {lead}
      </Text>
      {!!rest && (
        <Text {...text} style={[ink, styles.rest]}>
          {rest}
        </Text>
      )}
    </View>
  );
}

interface RouteBadgeProps {
  route: Pick<Route, 'name' | 'mode' | 'line'>;
  /** Only the number of a long name, where the words beside the badge give the rest. */
  brief?: boolean;
}

/** City buses are outlined and coaches solid. Metro lines and colour routes wear their colour. */
export function RouteBadge({ route, brief = false }: RouteBadgeProps): ReactElement {
  const { say } = useWords();
  const palette = usePalette();
  if (route.mode === 'ferry') return <FerryBadge />;
  const fill = route.mode === 'coach' ? palette.text : colourOfRoute(route);
  const name = route.line?.code ?? say(route.name);
  return <Badge label={brief ? splitRouteName(name).label : name} fill={fill} />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 54,
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: corner.badge,
    borderWidth: 1,
  },
  number: { lineHeight: 19 },
  rest: { fontSize: 11, lineHeight: 14 },
});
