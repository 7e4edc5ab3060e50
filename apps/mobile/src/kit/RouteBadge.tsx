import type { Route } from '@lailo/transit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { colourOfRoute, corner, inkOn, usePalette } from '../theme/index.ts';
import { Text } from './Text.tsx';
import { useTextScale } from './text-size.ts';
import { widthInDigits } from './text-width.ts';

/** About how many digits fit at full size. */
const SHORT_WIDTH = 6;
const MAX_WIDTH = 84;
const MAX_SCALE = 1.4;

/** A short name on a colour, or outlined without one. */
export function Badge({ label, fill }: { label: string; fill?: string | undefined }): ReactElement {
  const palette = usePalette();
  const look = {
    maxWidth: MAX_WIDTH * useTextScale(MAX_SCALE),
    backgroundColor: fill,
    borderColor: fill ?? palette.text,
  };
  return (
    <View style={[styles.badge, look]}>
      <Text
        variant={widthInDigits(label) > SHORT_WIDTH ? 'tag' : 'body'}
        bold
        centred
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_SCALE}
        style={{ color: fill ? inkOn(fill) : palette.text }}
      >
        {label}
      </Text>
    </View>
  );
}

/** City buses are outlined and coaches solid. Metro lines and colour routes wear their colour. */
export function RouteBadge({
  route,
}: {
  route: Pick<Route, 'name' | 'mode' | 'line'>;
}): ReactElement {
  const { say } = useWords();
  const palette = usePalette();
  const fill = route.mode === 'coach' ? palette.text : colourOfRoute(route);
  return <Badge label={route.line?.code ?? say(route.name)} fill={fill} />;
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
});
