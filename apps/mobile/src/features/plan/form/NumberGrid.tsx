import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTitle, Stack, Text, Touchable } from '../../../kit/index.ts';
import { corner, themed } from '../../../theme/index.ts';

interface NumberGridProps {
  label: string;
  below: number;
  step: number;
  value: number;
  onChange(value: number): void;
}

/** Hours or minutes from zero up, each one tap away. */
export function NumberGrid({ label, below, step, value, onChange }: NumberGridProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack space="xs">
      <SectionTitle>{label}</SectionTitle>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {Array.from({ length: below / step }, (_, index) => index * step).map((number) => (
          <Touchable
            key={number}
            role="radio"
            aria-checked={number === value}
            onPress={() => onChange(number)}
            style={[styles.cell, number === value && styles.chosen]}
          >
            <Text centred bold={number === value} colour={number === value ? 'onBrand' : 'text'}>
              {String(number).padStart(2, '0')}
            </Text>
          </Touchable>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.control,
    backgroundColor: palette.well,
  },
  cell: { flexBasis: '16%', flexGrow: 1, borderRadius: corner.control },
  chosen: { backgroundColor: palette.brand },
}));
