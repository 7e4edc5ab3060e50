import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../kit/index.ts';
import { corner, gap, themed } from '../../theme/index.ts';

export function ResultSign({ glyph }: { glyph: Glyph }): ReactElement {
  return (
    <View style={useStyles().sign}>
      <Icon glyph={glyph} colour="brand" />
    </View>
  );
}

const useStyles = themed((palette) => ({
  sign: { padding: gap.sm, borderRadius: corner.round, backgroundColor: palette.brandTint },
}));
