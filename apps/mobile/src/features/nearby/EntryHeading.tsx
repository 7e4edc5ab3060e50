import type { NearbyEntry } from '@lailo/transit/nearby';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Inline, Leader, LeaderLine, Stack, Text, useLargeText } from '../../kit/index.ts';
import { corner, gap, themed, TOUCH_SIZE } from '../../theme/index.ts';

/** The key of the entry that stands out on the map. */
export const SelectedEntry = createContext<string | undefined>(undefined);

interface EntryHeadingProps {
  entry: NearbyEntry;
  /** Tags after the name. */
  children?: ReactNode;
}

export function EntryHeading({ entry, children }: EntryHeadingProps): ReactElement {
  const styles = useStyles();
  const { say, distance } = useWords();
  const selected = useContext(SelectedEntry) === entry.key;
  const largeText = useLargeText();
  const name = <Text variant="heading">{say(entry.name)}</Text>;
  const away = <Caption style={styles.distance}>{distance(entry.metres)}</Caption>;
  return (
    <Inline testID={selected ? 'selected-entry' : undefined} style={styles.heading}>
      {selected && <View style={styles.mark} />}
      {largeText ? (
        <Stack grow space="xs">
          {name}
          <LeaderLine value={away}>{children}</LeaderLine>
        </Stack>
      ) : (
        <>
          <Inline wrap style={styles.name}>
            {name}
            {children}
          </Inline>
          <Leader />
          {away}
        </>
      )}
    </Inline>
  );
}

const useStyles = themed((palette) => ({
  heading: { minHeight: TOUCH_SIZE + gap.xs, paddingHorizontal: gap.md, paddingVertical: gap.sm },
  mark: {
    position: 'absolute',
    left: -gap.xs,
    top: gap.md,
    bottom: gap.md,
    width: gap.sm,
    borderRadius: corner.round,
    backgroundColor: palette.sign,
  },
  name: { flexShrink: 1 },
  distance: { flexShrink: 0 },
}));
