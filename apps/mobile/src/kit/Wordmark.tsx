import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { drawMark, MARK_GROUND } from '../theme/mark.ts';
import { Inline } from './Stack.tsx';
import { Text } from './Text.tsx';

const MARK = drawMark({ ground: MARK_GROUND });

export function Wordmark(): ReactElement {
  return (
    <Inline>
      <View aria-hidden>
        <SvgXml xml={MARK} width={34} height={34} />
      </View>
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
