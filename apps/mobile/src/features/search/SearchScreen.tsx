import Grip from 'lucide-react-native/icons/grip';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, type TextInput } from 'react-native';
import { FollowRider } from '../../hooks/usePosition.ts';
import { useWords } from '../../i18n/useWords.ts';
import {
  ChipBar,
  IconButton,
  Inline,
  Screen,
  SearchField,
  Stack,
  TravelChips,
  useListPadding,
} from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { RecentSearches } from './RecentSearches.tsx';
import { Results } from './Results.tsx';
import { RouteKeypad } from './RouteKeypad.tsx';

const MOST_CHARACTERS = 100;

export function SearchScreen(): ReactElement {
  const { t } = useWords();
  const padding = useListPadding();
  const field = useRef<TextInput>(null);
  const list = useRef<ScrollView>(null);
  const [text, setText] = useState('');
  const [showsKeypad, setShowsKeypad] = useState(true);
  const query = text.trim();

  function edit(change: (text: string) => string): void {
    setText((typed) => [...change(typed)].slice(0, MOST_CHARACTERS).join(''));
    list.current?.scrollTo({ y: 0, animated: false });
  }

  function openKeypad(): void {
    Keyboard.dismiss();
    setShowsKeypad(true);
  }

  return (
    <Screen>
      <FollowRider />
      <Inline space="xs" style={styles.bar}>
        <Stack grow>
          <SearchField
            ref={field}
            role="searchbox"
            label={t('search.field')}
            value={text}
            onChangeText={(typed) => edit(() => typed)}
            onFocus={() => setShowsKeypad(false)}
            autoCapitalize="none"
            enterKeyHint="search"
          />
        </Stack>
        {!showsKeypad && (
          <IconButton glyph={Grip} label={t('search.keypad.name')} onPress={openKeypad} />
        )}
      </Inline>
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        onScrollBeginDrag={() => {
          Keyboard.dismiss();
          setShowsKeypad(false);
        }}
        contentContainerStyle={[styles.list, padding]}
      >
        {query ? (
          <Results text={query} onClear={() => setText('')} />
        ) : (
          <>
            <ChipBar>
              <TravelChips />
            </ChipBar>
            <RecentSearches />
          </>
        )}
      </ScrollView>
      {showsKeypad && <RouteKeypad onEdit={edit} onKeyboard={() => field.current?.focus()} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: gap.lg, paddingVertical: gap.md },
  list: { flexGrow: 1, gap: gap.lg },
});
