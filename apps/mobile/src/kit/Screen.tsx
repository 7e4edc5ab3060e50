import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, gap, themed } from '../theme/index.ts';
import { PullToRefresh } from './PullToRefresh.tsx';

export function Screen({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** Controls that stay put between the header and a list. */
export function ScreenControls({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().controls}>{children}</View>;
}

/** Keeps a list's content clear of the screen's sides and the home bar. */
export function useListPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useMemo(
    () => ({ paddingHorizontal: gap.lg, paddingBottom: gap.lg + (aboveTabs ? 0 : bottom) }),
    [aboveTabs, bottom],
  );
}

interface ScreenScrollProps {
  children: ReactNode;
  refresh?(): Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** The body of a screen that is short enough to draw whole. */
export function ScreenScroll({ children, refresh, ref }: ScreenScrollProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[useStyles().scrolled, useListPadding()]}
      refreshControl={refresh && <PullToRefresh refresh={refresh} />}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { ...column, flex: 1 },
  controls: { gap: gap.sm, paddingHorizontal: gap.lg, paddingBottom: gap.sm },
  scrolled: { flexGrow: 1, gap: gap.md },
}));
