import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useWords } from '../i18n/useWords.ts';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';

interface NoMatchesProps {
  message: string;
  onClear(): void;
}

export function NoMatches({ message, onClear }: NoMatchesProps): ReactElement {
  const { t } = useWords();
  return (
    <EmptyState glyph={SearchX} message={message}>
      <Button look="secondary" label={t('search.startOver')} onPress={onClear} />
    </EmptyState>
  );
}
