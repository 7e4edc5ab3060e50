import { useState, type ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { ScreenScroll } from '../../../kit/index.ts';
import { PickerFrame } from '../../pairs/index.ts';
import type { Trip, TripEnd } from '../trip.ts';
import { KnownEnds } from './KnownEnds.tsx';
import { MatchingEnds } from './MatchingEnds.tsx';

interface EndPickerProps {
  end: keyof Trip;
  onChoose(end: TripEnd): void;
  onClose(): void;
}

export function EndPicker({ end, onChoose, onClose }: EndPickerProps): ReactElement {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const text = query.trim();
  return (
    <PickerFrame
      title={t(`plan.choose.${end}`)}
      searchLabel={t('plan.search')}
      query={query}
      autoFocus
      onQuery={setQuery}
      onClose={onClose}
    >
      <ScreenScroll>
        {text ? (
          <MatchingEnds text={text} onChoose={onChoose} onClear={() => setQuery('')} />
        ) : (
          <KnownEnds onChoose={onChoose} />
        )}
      </ScreenScroll>
    </PickerFrame>
  );
}
