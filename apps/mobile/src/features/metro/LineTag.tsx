import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../kit/index.ts';
import { corner, inkOn } from '../../theme/index.ts';

/** The code of a line, or of a station on it, in the line's colour. */
export function LineTag({ code, colour }: { code: string; colour: string }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: colour }]}>
      <Text variant="tag" centred style={{ color: inkOn(colour) }}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { minWidth: 24, paddingHorizontal: 6, paddingVertical: 2, borderRadius: corner.badge },
});
