import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '../theme/index.ts';
import { Icon } from './Icon.tsx';
import { LeaderLine } from './Leader.tsx';
import { Inline, Stack } from './Stack.tsx';
import { Caption, Text } from './Text.tsx';
import { useLargeText, useTextScale } from './TextWindow.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

/** Holds a long word. With less than this, the words go under what leads the row. */
const WORD_WIDTH = 100;

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  caption?: string | undefined;
  strong?: boolean;
  leading?: ReactNode;
  /** Sits beside the title. */
  tags?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given. */
  trailing?: ReactNode;
  /** A control of its own after the row, since controls can't nest. */
  action?: ReactNode;
  /** Gives the words a line of their own, for when both ends leave them too little. */
  stacked?: boolean;
}

export function Row({
  title,
  caption,
  strong = false,
  leading,
  tags,
  trailing,
  action,
  stacked = false,
  ...press
}: RowProps): ReactElement {
  const largeText = useLargeText();
  const scale = useTextScale();
  const besideFirstLine = [styles.atTop, { marginTop: gap.lg * scale - gap.md }];
  const leadsOn = trailing === undefined && !action && !!press.onPress;
  const style = [styles.row, !!action && styles.beforeAction, press.style];
  const words = (
    <>
      <Inline wrap>
        <Text bold={strong}>{title}</Text>
        {tags}
      </Inline>
      {!!caption && <Caption>{caption}</Caption>}
    </>
  );
  const end = leadsOn ? <Icon glyph={ChevronRight} size={18} colour="muted" /> : trailing;
  const content = stacked ? (
    <Stack grow space="xs">
      <LeaderLine value={end}>{leading}</LeaderLine>
      <Stack>{words}</Stack>
    </Stack>
  ) : (
    <>
      {largeText ? (
        <Inline grow wrap>
          {leading}
          <Stack style={[styles.words, { flexBasis: WORD_WIDTH * scale }]}>{words}</Stack>
        </Inline>
      ) : (
        <>
          {leading}
          <Stack grow>{words}</Stack>
        </>
      )}
      {end}
    </>
  );
  return (
    <View style={styles.frame}>
      {press.onPress ? (
        <Touchable {...press} style={style}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={style}>
          {content}
        </View>
      )}
      {!!action && <View style={[styles.frame, stacked && besideFirstLine]}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    // Holds a title and a caption, so that a caption can come and go without moving anything.
    minHeight: 56,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  atTop: { alignSelf: 'flex-start' },
  beforeAction: { paddingRight: 0 },
});
