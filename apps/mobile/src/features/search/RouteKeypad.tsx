import { routeWords } from '@lailo/network/search';
import Delete from 'lucide-react-native/icons/delete';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { usePreferences } from '../../storage/preferences.ts';
import { NAMED_COLOURS, corner, gap, themed } from '../../theme/index.ts';
import { KeypadKey, type Key } from './KeypadKey.tsx';

interface RouteKeypadProps {
  onEdit(edit: (text: string) => string): void;
  onKeyboard(): void;
}

/** Digits, with the words that route names around the rider's city are made of. */
export function RouteKeypad({ onEdit, onKeyboard }: RouteKeypadProps): ReactElement | null {
  const styles = useStyles();
  const { t, say } = useWords();
  const city = usePreferences((preferences) => preferences.city);
  const words = useBundled(routeWords, [city], { keepPrevious: true });
  const [showsMore, setShowsMore] = useState(false);
  if (!words) return null;

  const typing = (label: string, fill?: string): Key => ({
    label,
    fill,
    onPress() {
      onEdit((text) => text + label);
      setShowsMore(false);
    },
  });
  const digits = (row: string): Key[] => [...row].map((digit) => typing(digit));
  const wordKeys = words.map((word) => typing(say(word), NAMED_COLOURS[word.zh]));
  const pageKey: Key = {
    label: t(showsMore ? 'search.keypad.digits' : 'search.keypad.more'),
    onPress: () => setShowsMore(!showsMore),
  };
  const keyboardKey: Key = {
    label: t('search.keypad.keyboard'),
    glyph: Keyboard,
    onPress: onKeyboard,
  };
  const deleteKey: Key = {
    label: t('search.keypad.backspace'),
    glyph: Delete,
    onPress: () => onEdit((text) => [...text].slice(0, -1).join('')),
    onLongPress: () => onEdit(() => ''),
  };

  const rows = showsMore
    ? [
        wordKeys.slice(7, 12),
        wordKeys.slice(12, 17),
        wordKeys.slice(17, 22),
        [...wordKeys.slice(22, 23), pageKey, ...wordKeys.slice(23, 25), deleteKey],
      ]
    : [
        [...wordKeys.slice(0, 2), ...digits('123')],
        [...wordKeys.slice(2, 4), ...digits('456')],
        [...wordKeys.slice(4, 6), ...digits('789')],
        [...wordKeys.slice(6, 7), pageKey, keyboardKey, ...digits('0'), deleteKey],
      ];
  return (
    <View role="group" aria-label={t('search.keypad.name')} style={styles.keypad}>
      {rows.map((keys, index) => (
        <View key={index} style={styles.row}>
          {keys.map((key) => (
            <KeypadKey key={key.label} {...key} />
          ))}
        </View>
      ))}
    </View>
  );
}

const KEY_GAP = 6;

const useStyles = themed((palette) => ({
  keypad: {
    gap: KEY_GAP,
    padding: gap.sm,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    backgroundColor: palette.well,
  },
  row: { flexDirection: 'row', gap: KEY_GAP },
}));
