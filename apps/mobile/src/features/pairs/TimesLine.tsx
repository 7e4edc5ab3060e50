import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Inline, Leader, Text, useLargeText, type TextProps } from '../../kit/index.ts';
import type { Colour } from '../../theme/index.ts';

interface TimesLineProps {
  /** `HH:mm` */
  departure: string;
  arrival: string;
  /** How long it takes, or what kind of times these are. */
  between: string;
  /** The arrival is after midnight. */
  nextDay?: boolean;
  colour?: Colour;
  cancelled?: boolean;
}

/** 08:23 ┄ 1 時 49 分 ┄ 10:12 */
export function TimesLine({
  departure,
  arrival,
  between,
  nextDay = false,
  colour = 'text',
  cancelled = false,
}: TimesLineProps): ReactElement {
  const { t } = useWords();
  const time: TextProps = {
    variant: 'time',
    colour,
    style: [styles.time, cancelled && styles.struck],
  };
  const stacked = useLargeText();
  const middle = (
    <Caption centred style={stacked && styles.under}>
      {between}
    </Caption>
  );
  return (
    <Inline space="xs" wrap={stacked}>
      <Text {...time}>{departure}</Text>
      <Leader />
      {!stacked && (
        <>
          {middle}
          <Leader />
        </>
      )}
      <View>
        <Text {...time}>{arrival}</Text>
        {nextDay && (
          <Text variant="tag" colour="lastBus" centred>
            {t('pairs.nextDay')}
          </Text>
        )}
      </View>
      {stacked && middle}
    </Inline>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0 },
  under: { width: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
