import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { drawMark, MARK_GROUND } from '../theme/mark.ts';
import { Inline } from './Stack.tsx';
import { Text } from './Text.tsx';

const MARK = drawMark({ ground: MARK_GROUND });

export function Mark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={MARK} width={size} height={size} />
    </View>
  );
}

export function Wordmark(): ReactElement {
  return (
    <Inline>
      <Mark size={34} />
      <Text role="heading" variant="time" maxFontSizeMultiplier={1.3}>
        來囉{' '}
        <Text variant="tag" colour="brand" maxFontSizeMultiplier={1.3} style={styles.latin}>
          Lailo
        </Text>
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ latin: { letterSpacing: 2.5, textTransform: 'uppercase' } });
