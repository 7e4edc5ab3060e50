import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useWords } from '../../i18n/useWords.ts';
import {
  IconButton,
  Inline,
  Screen,
  ScreenControls,
  SearchField,
  Text,
  useLargeText,
} from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';

interface PickerFrameProps {
  title: string;
  searchLabel: string;
  query: string;
  /** For a picker where most riders type. */
  autoFocus?: boolean;
  onQuery(query: string): void;
  onClose(): void;
  /** The choices, in a `ScreenScroll` or a list. */
  children: ReactNode;
}

/** A full-height picker under a search field. It is open for as long as it is rendered. */
export function PickerFrame({
  title,
  searchLabel,
  query,
  autoFocus = false,
  onQuery,
  onClose,
  children,
}: PickerFrameProps): ReactElement {
  const { t } = useWords();
  return (
    <Modal
      aria-label={title}
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      {/* A modal has insets of its own: on iOS it starts below the status bar. */}
      <SafeAreaProvider>
        <Screen>
          <Inline style={styles.heading}>
            <Text role="heading" variant={useLargeText() ? 'heading' : 'time'} style={styles.title}>
              {title}
            </Text>
            <IconButton glyph={X} label={t('common.close')} onPress={onClose} />
          </Inline>
          <ScreenControls>
            <SearchField
              label={searchLabel}
              value={query}
              onChangeText={onQuery}
              autoFocus={autoFocus}
              maxLength={120}
              returnKeyType="search"
            />
          </ScreenControls>
          {children}
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 64, paddingLeft: gap.lg, paddingRight: gap.xs },
  title: { flex: 1, marginVertical: gap.sm },
});
