import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n/useWords.ts';
import { corner, gap, themed } from '../theme/index.ts';
import { Text } from './Text.tsx';

/** On a tablet, a sheet stays about as wide as a large phone's. */
const WIDEST = 560;

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      style={[style, useStyles().backdrop]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={useWords().t('common.close')}
      accessibilityHint=""
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

interface SheetProps {
  title: string;
  /** For content that draws a heading of its own. */
  hideTitle?: boolean;
  /** How far down long content, from 0 to 1, is the part to bring into view. */
  revealAt?: number;
  /** The rider dismissed it. */
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet as tall as its content. It is open for as long as it is rendered. */
export function Sheet({
  title,
  hideTitle = false,
  revealAt = 0,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const marginHorizontal = Math.max(0, width - WIDEST) / 2;
  const sheet = useRef<BottomSheetModal>(null);
  const rendered = useRef(false);
  const dismiss = (): void => sheet.current?.dismiss();
  const onBack = useEffectEvent(() => (dismiss(), true));
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const contentHeight = useRef(0);

  // Content can't scroll until the sheet has stopped moving.
  function reveal(): void {
    const y = revealAt * contentHeight.current - height / 2;
    if (y > 0) scroller.current?.scrollTo({ y });
  }

  useEffect(() => {
    rendered.current = true;
    // A toast would lie over the sheet's buttons.
    hideMessage();
    sheet.current?.present();
    const back =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', onBack) : null;
    return () => {
      rendered.current = false;
      back?.remove();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      style={{ marginHorizontal }}
      topInset={top}
      // A sheet that reaches the very top is left where it was when the window is resized.
      maxDynamicContentSize={height - top - gap.xl}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={reveal}
      // A sheet that is sliding away must not close the one that replaced it.
      onDismiss={() => rendered.current && onClose()}
    >
      <BottomSheetScrollView
        ref={scroller}
        onContentSizeChange={(_, tall) => (contentHeight.current = tall)}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismiss}
          style={[styles.content, { paddingBottom: bottom + gap.lg }]}
        >
          {!hideTitle && (
            <Text role="heading" variant="time">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themed((palette) => ({
  backdrop: { backgroundColor: palette.scrim },
  background: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.background,
    // In the dark a shadow alone doesn't part the sheet from the screen under it.
    boxShadow: `0 0 0 1px ${palette.rule}, 0 -2px 12px ${palette.shadow}`,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: 10 },
  grip: { width: 36, height: 4, borderRadius: corner.round, backgroundColor: palette.rule },
  content: { gap: gap.md, paddingHorizontal: gap.lg },
}));
