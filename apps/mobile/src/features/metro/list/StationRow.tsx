import type { Platform } from '@lailo/transit/metro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Caption,
  Inline,
  RouteLine,
  Stack,
  Tag,
  Text,
  Touchable,
  useLargeText,
} from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { PlatformCodes } from '../PlatformCodes.tsx';
import { otherName } from '../wording.ts';

interface StationRowProps {
  platform: Platform;
  /** All of the station's. */
  platforms: Platform[];
  first: boolean;
  last: boolean;
  nearest: boolean;
}

export function StationRow(props: StationRowProps): ReactElement {
  const { platform, platforms, first, last, nearest } = props;
  const { t, say, sentence, listed, language } = useWords();
  const { navigate } = useNavigation();
  const { stop, line } = platform;
  const others = platforms.filter(({ id }) => id !== platform.id);
  const lines = listed(others.map((other) => say(other.line.name)));
  const codes = <PlatformCodes platforms={[...others, platform]} />;
  const stacked = useLargeText();
  return (
    <Touchable
      aria-label={sentence(
        say(stop.name),
        platform.code,
        nearest && t('metro.nearest'),
        platform.express && t('metro.express'),
        lines && t('metro.changeFor', { lines }),
      )}
      onPress={() => navigate('MetroStation', { stationId: platform.id })}
      style={styles.row}
    >
      <RouteLine
        above={first ? undefined : line.colour}
        below={last ? undefined : line.colour}
        selected={nearest}
      />
      <Stack grow style={styles.names}>
        <Text>{say(stop.name)}</Text>
        <Inline wrap space="xs">
          <Caption>{otherName(stop.name, language)}</Caption>
          {platform.express && <Tag tone="brand" label={t('metro.express')} />}
          {nearest && <Tag tone="sign" label={t('metro.nearest')} />}
        </Inline>
        {stacked && codes}
      </Stack>
      {!stacked && codes}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.sm, paddingHorizontal: gap.md },
  names: { paddingVertical: gap.sm },
});
