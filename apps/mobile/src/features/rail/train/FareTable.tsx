import { CABINS, PASSENGERS, type Fare } from '@lailo/transit/rail';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../../i18n/useWords.ts';
import { Card, Inline, Leader, Stack, Text } from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { wordPrice } from '../wording.ts';

export function FareTable({ fares }: { fares: Fare[] }): ReactElement {
  const words = useWords();
  const { t } = words;
  const cabins = CABINS.filter((cabin) => fares.some((fare) => fare.cabin === cabin));
  const faresIn = (cabin: Fare['cabin']): Fare[] =>
    PASSENGERS.flatMap(
      (passenger) =>
        fares.find((fare) => fare.cabin === cabin && fare.passenger === passenger) ?? [],
    );

  return (
    <Card>
      {cabins.map((cabin) => (
        <Stack key={cabin} space="sm" style={styles.cabin}>
          {cabins.length > 1 && <Text variant="heading">{t(`rail.cabins.${cabin}`)}</Text>}
          {faresIn(cabin).map(({ passenger, price }) => (
            <Inline key={passenger} accessible>
              <Text>{t(`rail.passengers.${passenger}`)}</Text>
              <Leader />
              <Text bold>{wordPrice(words, price)}</Text>
            </Inline>
          ))}
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ cabin: { padding: gap.md } });
