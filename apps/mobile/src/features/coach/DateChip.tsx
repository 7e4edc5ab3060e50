import { addDays, weekdayOf, type LocalDate } from '@lailo/transit';
import { DAYS_AHEAD } from '@lailo/transit/coach';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { ChoiceSheet, HeaderChip } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { wordDay, wordNearDay } from './wording.ts';

interface DateChipProps {
  today: LocalDate;
  date: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateChip({ today, date, onChange }: DateChipProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useMinute();
  const [open, setOpen] = useState(false);
  return (
    <>
      <HeaderChip
        glyph={CalendarDays}
        label={wordNearDay(words, date, now) ?? t('common.weekdays').split(' ')[weekdayOf(date)]!}
        aria-label={words.sentence(t('coach.date'), wordDay(words, date, now))}
        onPress={() => setOpen(true)}
        style={styles.chip}
      />
      {open && (
        <ChoiceSheet
          title={t('coach.date')}
          choices={Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => addDays(today, days))}
          chosen={date}
          describe={(day) => ({
            title: words.dotted(words.day(day), wordNearDay(words, day, now)),
          })}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { marginRight: gap.md } });
