import type { Platform } from '@lailo/transit/metro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Text } from '../../kit/index.ts';
import { corner, inkOn } from '../../theme/index.ts';

/** A station's codes, each in its line's colour. */
export function PlatformCodes({ platforms }: { platforms: readonly Platform[] }): ReactElement {
  return (
    <Inline space="xs">
      {platforms.map(({ id, code, line: { colour } }) => (
        <View key={id} style={[styles.code, { backgroundColor: colour }]}>
          <Text variant="tag" centred maxFontSizeMultiplier={1.3} style={{ color: inkOn(colour) }}>
            {code}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  code: { minWidth: 40, paddingHorizontal: 6, paddingVertical: 3, borderRadius: corner.round },
});
