import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, gap, themed } from '../theme/index.ts';
import { Text } from './Text.tsx';
import { useCramped } from './TextWindow.tsx';
import { Touchable } from './Touchable.tsx';

interface SegmentBarProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentBar<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentBarProps<Value>): ReactElement {
  const styles = useStyles();
  const cramped = useCramped();
  const fitted = [styles.fitted, options.length > 3 && styles.paired];
  return (
    <View role="tablist" style={[styles.well, cramped && styles.wrapping]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.target, cramped ? fitted : styles.equal]}
          >
            <View style={[styles.segment, selected && styles.raised]}>
              <Text
                variant="control"
                colour={selected ? 'text' : 'muted'}
                centred
                style={!selected && styles.idle}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  well: { flexDirection: 'row', borderRadius: corner.control, backgroundColor: palette.well },
  wrapping: { flexWrap: 'wrap' },
  target: { padding: 3 },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  paired: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: gap.sm,
    paddingVertical: gap.xs,
    borderRadius: corner.control - 3,
  },
  raised: { backgroundColor: palette.raised, boxShadow: `0 1px 3px ${palette.shadow}` },
  idle: { fontWeight: '400' },
}));
