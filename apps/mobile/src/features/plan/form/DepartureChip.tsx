import { dateOf, type Instant } from '@lailo/transit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Chip } from '../../../kit/index.ts';
import { wordDeparture } from '../wording.ts';
import { DepartureSheet } from './DepartureSheet.tsx';

interface DepartureChipProps {
  /** Undefined for now. */
  leaveAt: Instant | undefined;
  onChange(leaveAt: Instant | undefined): void;
}

export function DepartureChip({ leaveAt, onChange }: DepartureChipProps): ReactElement {
  const words = useWords();
  const today = useClock(dateOf);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        glyph={Clock}
        trailingGlyph={ChevronDown}
        label={wordDeparture(words, leaveAt, today)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DepartureSheet
          leaveAt={leaveAt}
          onClose={() => setOpen(false)}
          onChoose={(chosen) => {
            onChange(chosen);
            setOpen(false);
          }}
        />
      )}
    </>
  );
}
