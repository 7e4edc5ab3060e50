import { searchNetwork, type SearchGroup } from '@lailo/network/search';
import { useState, type ReactNode } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { usePreferences } from '../../storage/preferences.ts';
import { hitsIn } from './hit.ts';
import { HitList } from './HitList.tsx';

/** The best group gets most of the screen, and the others stay within a short scroll. */
const ROWS = { best: 8, other: 4, more: 20 };

interface Expansion {
  text: string;
  rows: Partial<Record<SearchGroup, number>>;
}

interface NetworkResultsProps {
  text: string;
  whenEmpty: ReactNode;
}

/** The routes, stops and stations that match. They come from the bundle, so work offline. */
export function NetworkResults({ text, whenEmpty }: NetworkResultsProps): ReactNode {
  const { t } = useWords();
  const city = usePreferences((preferences) => preferences.city);
  const [expansion, setExpansion] = useState<Expansion>();
  const expanded = expansion?.text === text ? expansion.rows : {};
  // One more than any group shows tells whether it has more.
  const limit = Math.max(ROWS.best, ...Object.values(expanded)) + 1;
  const results = useBundled(searchNetwork, [text, { city, limit }], { keepPrevious: true });

  if (results?.groups.length === 0) return whenEmpty;
  return results?.groups.map((group, index) => {
    const hits = hitsIn(results, group);
    const rows = expanded[group] ?? (index === 0 ? ROWS.best : ROWS.other);
    const shown = hits.slice(0, rows);
    const hasPier = shown.some(({ kind }) => kind === 'ferry');
    const showMore = {
      label: t(`search.more.${group}`),
      onPress: () => setExpansion({ text, rows: { ...expanded, [group]: rows + ROWS.more } }),
    };
    return (
      <HitList
        key={group}
        title={t(hasPier ? 'search.stationsAndPiers' : `search.groups.${group}`)}
        hits={shown}
        action={hits.length > rows ? showMore : undefined}
      />
    );
  });
}
