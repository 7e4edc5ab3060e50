import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Icon, Touchable } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';

interface DepartedFoldProps {
  count: number;
  open: boolean;
  onToggle(): void;
}

/** The row that stands for the departures that have already left. */
export function DepartedFold({ count, open, onToggle }: DepartedFoldProps): ReactElement {
  const { t } = useWords();
  return (
    <Touchable aria-expanded={open} onPress={onToggle} style={styles.fold}>
      <Icon glyph={open ? ChevronUp : ChevronDown} size={16} colour="muted" />
      <Caption>{open ? t('pairs.hideDeparted') : t('pairs.departed', { count })}</Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fold: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
});
