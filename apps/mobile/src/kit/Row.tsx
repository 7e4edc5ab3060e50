import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '../theme/index.ts';
import { Icon } from './Icon.tsx';
import { Leader } from './Leader.tsx';
import { Inline, Stack } from './Stack.tsx';
import { Caption, Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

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
  const leadsOn = trailing === undefined && !action && !!press.onPress;
  const style = [styles.row, !!action && styles.beforeAction, press.style];
  const words = (
    <Stack grow={!stacked}>
      <Inline wrap>
        <Text bold={strong}>{title}</Text>
        {tags}
      </Inline>
      {!!caption && <Caption>{caption}</Caption>}
    </Stack>
  );
  const end = leadsOn ? <Icon glyph={ChevronRight} size={18} colour="muted" /> : trailing;
  const content = stacked ? (
    <Stack grow space="xs">
      <Inline>
        {leading}
        <Leader />
        {end}
      </Inline>
      {words}
    </Stack>
  ) : (
    <>
      {leading}
      {words}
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
      {!!action && <View style={[styles.frame, stacked && styles.besideFirstLine]}>{action}</View>}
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
  besideFirstLine: { alignSelf: 'flex-start', marginTop: gap.xs },
  beforeAction: { paddingRight: 0 },
});
