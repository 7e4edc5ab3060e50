import BottomSheet from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { IconButton, SheetBackground, SheetHandle } from '../../kit/index.ts';
import { column, gap, TOUCH_SIZE } from '../../theme/index.ts';

const LEVELS = ['low', 'half', 'full'] as const;
export type SheetLevel = (typeof LEVELS)[number];

export const HANDLE_HEIGHT = TOUCH_SIZE;

interface SheetState {
  title: ReactNode;
  level: SheetLevel;
  onLevel(level: SheetLevel): void;
}

// The sheet takes its handle as a component, which would be remade mid-drag if it held these.
const HandleContext = createContext<SheetState | null>(null);

function Handle(): ReactElement {
  const { t } = useWords();
  const { title, level, onLevel } = useContext(HandleContext)!;
  const full = level === 'full';
  return (
    <View style={styles.handle}>
      <View style={StyleSheet.absoluteFill}>
        <SheetHandle />
      </View>
      {title}
      <IconButton
        glyph={full ? ChevronDown : ChevronUp}
        size={20}
        colour="muted"
        label={t(full ? 'nearby.collapse' : 'nearby.expand')}
        onPress={() => onLevel(level === 'half' ? 'full' : 'half')}
        style={styles.toggle}
      />
    </View>
  );
}

interface NearbySheetProps extends SheetState {
  heights: Record<SheetLevel, number>;
  children: ReactNode;
}

/** Only its handle drags it, so that the list can scroll while the map is in view. */
export function NearbySheet({ heights, children, ...state }: NearbySheetProps): ReactElement {
  const snapPoints = useMemo(() => LEVELS.map((level) => heights[level]), [heights]);
  return (
    <HandleContext value={state}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        index={LEVELS.indexOf(state.level)}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        backgroundComponent={SheetBackground}
        handleComponent={Handle}
        onChange={(index) => state.onLevel(LEVELS[index] ?? 'half')}
      >
        <View style={styles.content}>{children}</View>
      </BottomSheet>
    </HandleContext>
  );
}

const styles = StyleSheet.create({
  handle: { ...column, flexDirection: 'row', alignItems: 'flex-end', height: HANDLE_HEIGHT },
  toggle: { marginLeft: 'auto', marginRight: gap.xs, paddingTop: gap.sm },
  content: { ...column, flex: 1 },
});
