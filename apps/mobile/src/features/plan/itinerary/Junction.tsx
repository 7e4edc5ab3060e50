import { isRide, type Leg } from '@lailo/transit/plan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../../i18n/useWords.ts';
import { Caption, Inline, Leader, RouteLine, Text, useLargeText } from '../../../kit/index.ts';
import { gap, usePalette } from '../../../theme/index.ts';
import { clockOf } from '../wording.ts';
import { colourOfLeg } from './colours.ts';

/** Where one leg ends and the next begins. At the ends of the trip there is only one. */
export function Junction({
  before,
  after,
}: Record<'before' | 'after', Leg | undefined>): ReactElement {
  const { t, say } = useWords();
  const palette = usePalette();
  const [above, below] = [before, after].map((leg) =>
    leg && isRide(leg) ? colourOfLeg(leg, palette) : undefined,
  );
  const stacked = useLargeText();
  const { name } = after?.from ?? before!.to;
  return (
    <Inline accessible style={styles.row}>
      <RouteLine above={above} below={below} selected={!after} />
      <Inline grow wrap={stacked}>
        <Text bold style={[styles.name, stacked && styles.aboveTime]}>
          {say(name)}
        </Text>
        {!stacked && <Leader />}
        {!!above && !!below && (
          <Caption style={styles.time}>
            {t('plan.arrives', { time: clockOf(before!.arrTime) })}
          </Caption>
        )}
        <Text bold style={styles.time}>
          {clockOf(after?.depTime ?? before!.arrTime)}
        </Text>
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: gap.md },
  name: { paddingVertical: gap.xs },
  aboveTime: { width: '100%' },
  time: { flexShrink: 0 },
});
