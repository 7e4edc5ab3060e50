import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Header,
  IconTile,
  Inline,
  Screen,
  ScreenScroll,
  Stack,
  Text,
  useLargeText,
  type Glyph,
} from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';

interface ExplainerProps {
  title: string;
  lead: string;
  points: { glyph: Glyph; title: string; body: string }[];
  children?: ReactNode;
}

/** A page to read: one leading line, then a card of points. */
export function Explainer({ title, lead, points, children }: ExplainerProps): ReactElement {
  const largeText = useLargeText();
  return (
    <Screen head={<Header title={title} />}>
      <ScreenScroll>
        <Text variant="heading" colour="brand">
          {lead}
        </Text>
        <Card>
          {points.map((point) => (
            <Inline key={point.title} accessible space="md" wrap={largeText} style={styles.point}>
              <IconTile glyph={point.glyph} />
              <Stack grow={!largeText} space="xs" style={largeText && styles.underGlyph}>
                <Text bold>{point.title}</Text>
                <Text colour="muted">{point.body}</Text>
              </Stack>
            </Inline>
          ))}
        </Card>
        {children}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start', padding: gap.md },
  underGlyph: { width: '100%' },
});
