import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Card, IconButton } from '../../../kit/index.ts';
import { gap, themed } from '../../../theme/index.ts';

const STEP = 1.6;

interface ZoomButtonsProps {
  onZoom(factor: number): void;
  onHome: (() => void) | undefined;
}

export function ZoomButtons({ onZoom, onHome }: ZoomButtonsProps): ReactElement {
  const { t } = useWords();
  return (
    <Card style={useStyles().buttons}>
      {onHome && (
        <IconButton
          glyph={LocateFixed}
          colour="brand"
          label={t('metro.showNearest')}
          onPress={onHome}
        />
      )}
      <IconButton glyph={Plus} label={t('metro.zoomIn')} onPress={() => onZoom(STEP)} />
      <IconButton glyph={Minus} label={t('metro.zoomOut')} onPress={() => onZoom(1 / STEP)} />
    </Card>
  );
}

const useStyles = themed((palette) => ({
  buttons: {
    position: 'absolute',
    right: gap.md,
    bottom: gap.md,
    boxShadow: `0 1px 4px ${palette.shadow}`,
  },
}));
