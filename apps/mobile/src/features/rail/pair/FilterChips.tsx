import { FILTER_NAMES, type TrainFilter } from '@lailo/transit/rail';
import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Chip, ChipBar } from '../../../kit/index.ts';

const OPPOSITES: Partial<Record<TrainFilter, TrainFilter>> = {
  reserved: 'local',
  local: 'reserved',
};

interface FilterChipsProps {
  filters: TrainFilter[];
  onChange(filters: TrainFilter[]): void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const { t } = useWords();
  function toggle(filter: TrainFilter): void {
    const others = filters.filter((other) => other !== filter && other !== OPPOSITES[filter]);
    onChange(filters.includes(filter) ? others : [...others, filter]);
  }
  return (
    <ChipBar>
      <Chip
        label={t('rail.filters.all')}
        selected={filters.length === 0}
        onPress={() => onChange([])}
      />
      {FILTER_NAMES.map((filter) => (
        <Chip
          key={filter}
          label={t(`rail.filters.${filter}`)}
          selected={filters.includes(filter)}
          onPress={() => toggle(filter)}
        />
      ))}
    </ChipBar>
  );
}
