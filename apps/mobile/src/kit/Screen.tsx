import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, gap, themed } from '../theme/index.ts';
import { PullToRefresh } from './PullToRefresh.tsx';
import { useLargeText } from './TextWindow.tsx';

/** The most of the window that may stay put over a list. */
const PINNED_SHARE = 0.42;

const LooseHead = createContext<ReactNode>(null);

interface ScreenProps {
  /** A header and its controls. They stay put, but with large text scroll away with the body. */
  head?: ReactNode;
  children?: ReactNode;
}

export function Screen({ head, children }: ScreenProps): ReactElement {
  const largeText = useLargeText();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>
        {!largeText && head}
        <LooseHead value={largeText ? head : null}>{children}</LooseHead>
      </View>
    </View>
  );
}

/** Where a screen's `head` goes when it scrolls: first in its list. `ScreenScroll` has its own. */
export function ScrollingHead(): ReactElement | null {
  const styles = useStyles();
  const head = useContext(LooseHead);
  return head ? <View style={styles.loose}>{head}</View> : null;
}

/** For a head that must stay in sight, over a map or a list that opens midway. */
export function PinnedHead({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height * PINNED_SHARE;
  if (!useLargeText()) return children;
  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={() => scroller.current?.flashScrollIndicators()}
      persistentScrollbar
      alwaysBounceVertical={false}
      style={[styles.pinned, { maxHeight }]}
    >
      {children}
    </ScrollView>
  );
}

/** Controls between the header and a list. */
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
  children?: ReactNode;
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
      <ScrollingHead />
      {children}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { ...column, flex: 1 },
  loose: { marginHorizontal: -gap.lg },
  pinned: { flexGrow: 0, flexShrink: 0 },
  controls: { gap: gap.sm, paddingHorizontal: gap.lg, paddingBottom: gap.sm },
  scrolled: { flexGrow: 1, gap: gap.md },
}));
