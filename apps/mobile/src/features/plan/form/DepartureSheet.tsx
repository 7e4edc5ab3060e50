import { MINUTE, addDays, dateOf, instantAt, minutesIntoDay, type Instant } from '@lailo/transit';
import { useState, type ReactElement } from 'react';
import { useMinute } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Button, Chip, ChipBar, Sheet, Stack } from '../../../kit/index.ts';
import { wordDay, wordDeparture } from '../wording.ts';
import { NumberGrid } from './NumberGrid.tsx';

const DAYS_AHEAD = 7;
const STEP_MINUTES = 10;
const STEP = STEP_MINUTES * MINUTE;

interface DepartureSheetProps {
  leaveAt: Instant | undefined;
  onChoose(leaveAt: Instant | undefined): void;
  onClose(): void;
}

export function DepartureSheet({ leaveAt, onChoose, onClose }: DepartureSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useMinute();
  const today = dateOf(now);
  const opening = leaveAt ?? Math.ceil(now / STEP) * STEP;
  const [date, setDate] = useState(dateOf(opening));
  const [hour, setHour] = useState(Math.floor(minutesIntoDay(opening) / 60));
  const [minute, setMinute] = useState(minutesIntoDay(opening) % 60);
  const chosen = instantAt(date, hour * 60 + minute);
  const isPast = chosen < now;

  return (
    <Sheet title={t('plan.departureTime')} onClose={onClose}>
      <ChipBar>
        {Array.from({ length: DAYS_AHEAD }, (_, ahead) => addDays(today, ahead)).map((day) => (
          <Chip
            key={day}
            label={wordDay(words, day, today)}
            selected={day === date}
            onPress={() => setDate(day)}
          />
        ))}
      </ChipBar>
      <NumberGrid label={t('plan.hour')} below={24} step={1} value={hour} onChange={setHour} />
      <NumberGrid
        label={t('plan.minute')}
        below={60}
        step={STEP_MINUTES}
        value={minute}
        onChange={setMinute}
      />
      <Stack space="xs">
        <Button
          disabled={isPast}
          label={isPast ? t('plan.timePassed') : wordDeparture(words, chosen, today)}
          onPress={() => onChoose(chosen)}
        />
        <Button look="quiet" label={t('plan.leaveNow')} onPress={() => onChoose(undefined)} />
      </Stack>
    </Sheet>
  );
}
