import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, themed } from '../theme/index.ts';

/** A card with a hairline between each child and the next. */
export function Card({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.sides, styles.top, styles.bottom, style]}>
      {(Children.toArray(children) as ReactElement[]).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.ruled}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface CardSliceProps {
  first: boolean;
  last: boolean;
  ruled?: boolean;
  children: ReactNode;
}

/** One row of a card that a long list draws a row at a time. */
export function CardSlice({ first, last, ruled = true, children }: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.sides, ruled && styles.ruled, first && styles.top, last && styles.bottom]}>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  sides: {
    backgroundColor: palette.card,
    borderColor: palette.rule,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
  },
  ruled: { borderTopWidth: 1, borderColor: palette.rule },
}));
