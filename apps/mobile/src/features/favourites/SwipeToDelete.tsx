import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useWords } from '../../i18n/useWords.ts';
import { Icon, Inline, Text } from '../../kit/index.ts';
import { corner, gap, themed } from '../../theme/index.ts';

/** Far enough that scrolling at a slant deletes nothing. */
const SWIPE_DISTANCE = 110;

interface SwipeToDeleteProps {
  onDelete(): void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Swipeable
      rightThreshold={SWIPE_DISTANCE}
      onSwipeableWillOpen={onDelete}
      containerStyle={styles.frame}
      renderRightActions={() => (
        <Inline aria-hidden grow style={styles.beneath}>
          <Icon glyph={Trash} colour="onBrand" />
          <Text variant="control" colour="onBrand">
            {t('common.delete')}
          </Text>
        </Inline>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themed((palette) => ({
  frame: { borderRadius: corner.card },
  beneath: { justifyContent: 'flex-end', padding: gap.lg, backgroundColor: palette.arriving },
}));
