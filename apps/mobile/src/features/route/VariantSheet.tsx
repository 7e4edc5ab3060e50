import { allHolidays, scheduleOfRoute } from '@lailo/network';
import { calendarDay, restsOn, serviceDateOf, type Variant } from '@lailo/transit';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { ChoiceSheet } from '../../kit/index.ts';
import { wordVariant } from './variant-wording.ts';

interface VariantSheetProps {
  variants: Variant[];
  chosen: Variant;
  onChoose(variant: Variant): void;
  onClose(): void;
}

export function VariantSheet({
  variants,
  chosen,
  ...handlers
}: VariantSheetProps): ReactElement | null {
  const words = useWords();
  const today = useClock(serviceDateOf);
  const holidays = useBundled(allHolidays, []);
  const schedule = useBundled(scheduleOfRoute, [chosen.pattern.routeId]);
  if (!holidays || !schedule) return null;

  const resting = variants.filter((variant) =>
    restsOn(variant, schedule, calendarDay(today, holidays)),
  );
  return (
    <ChoiceSheet
      {...handlers}
      title={words.t('route.variants')}
      choices={[...variants.filter((variant) => !resting.includes(variant)), ...resting]}
      chosen={variants.find(({ pattern }) => pattern.id === chosen.pattern.id) ?? chosen}
      describe={(variant) => {
        const { title, caption } = wordVariant(words, variant, variants);
        return {
          title,
          caption: words.dotted(resting.includes(variant) && words.t('route.notToday'), caption),
        };
      }}
    />
  );
}
