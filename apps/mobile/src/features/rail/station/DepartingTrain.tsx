import { formatClock } from '@lailo/transit';
import type { RailDeparture, Standing } from '@lailo/transit/rail';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../../i18n/useWords.ts';
import { Caption, Inline, Stack, Tag, Text, Touchable, useLargeText } from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { TrainName } from '../TrainName.tsx';
import { TrainTime } from '../TrainTime.tsx';
import { useStationNames } from '../useStations.ts';
import { punctualityMark, wordTrain } from '../wording.ts';

export const DepartingTrain = memo(function DepartingTrain({
  train,
  delay,
  expectedAt,
}: Standing & { train: RailDeparture }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const stacked = useLargeText();
  const { kind, trainNo, date, cancelled } = train;

  const time = formatClock(expectedAt);
  const towards = t('common.towards', { place: useStationNames()(kind, train.terminus) });
  const line = train.line && t(`rail.lines.${train.line}`);
  const punctuality = punctualityMark(words, delay, cancelled);
  const platform =
    !cancelled && !!train.platform && t('rail.platform', { platform: train.platform });

  return (
    <Touchable
      testID="departure"
      aria-label={words.sentence(
        t('rail.departs', { time }),
        towards,
        wordTrain(words, train),
        line,
        punctuality?.label,
        platform,
      )}
      onPress={() => navigate('Train', { kind, trainNo, date })}
    >
      <Inline space="md" wrap={stacked} style={styles.row}>
        <TrainTime variant="time" expectedAt={expectedAt} delay={delay} cancelled={cancelled} />
        <Stack grow={!stacked} style={stacked && styles.underTime}>
          <Inline wrap style={styles.spread}>
            <Text bold>{towards}</Text>
            {punctuality && <Tag {...punctuality} />}
          </Inline>
          <Inline wrap>
            <TrainName train={train} />
            <Caption>{words.dotted(line, platform)}</Caption>
          </Inline>
        </Stack>
      </Inline>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 62, paddingHorizontal: gap.md, paddingVertical: gap.sm },
  underTime: { width: '100%' },
  spread: { justifyContent: 'space-between' },
});
