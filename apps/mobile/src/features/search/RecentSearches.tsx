import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { EmptyState, toast } from '../../kit/index.ts';
import { HitList } from './HitList.tsx';
import { findRecents, forgetSearches, useRecentSearches } from './store.ts';

export function RecentSearches(): ReactElement | null {
  const { t } = useWords();
  const recents = useRecentSearches((searches) => searches.recents);
  const hits = useBundled(findRecents, [recents], { keepPrevious: true });
  if (!hits) return null;
  if (hits.length === 0) return <EmptyState glyph={Search} message={t('search.invitation')} />;

  function clear(): void {
    toast(t('search.recentCleared'), { label: t('common.undo'), onPress: forgetSearches() });
  }
  return (
    <HitList
      title={t('search.recent')}
      hits={hits}
      action={{ label: t('search.clearRecent'), onPress: clear }}
    />
  );
}
