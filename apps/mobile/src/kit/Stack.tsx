import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gap } from '../theme/index.ts';

// In a browser, a style sheet's `rowGap` would lose to the inline `gap`.
const WRAP = { flexWrap: 'wrap', rowGap: 2 } as const;

interface StackProps extends ViewProps {
  space?: keyof typeof gap;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ space, grow, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[space && { gap: gap[space] }, grow && styles.grow, style]} />;
}

/** Children side by side, centred on one line. */
export function Inline({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  return <Stack space="sm" {...props} style={[styles.inline, wrap && WRAP, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
});
