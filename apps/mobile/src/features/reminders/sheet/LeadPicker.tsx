import { LEADS, type Lead } from '@lailo/transit/reminders';
import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Inline, Text, Touchable } from '../../../kit/index.ts';
import { corner, themed } from '../../../theme/index.ts';

interface LeadPickerProps {
  label: string;
  /** Those that still lie ahead. */
  leads: readonly Lead[];
  value: Lead | undefined;
  onChange(lead: Lead): void;
}

export function LeadPicker({ label, leads, value, onChange }: LeadPickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Inline role="radiogroup" aria-label={label}>
      {LEADS.map((lead) => {
        const [chosen, passed] = [lead === value, !leads.includes(lead)];
        const text = { colour: chosen ? 'brand' : 'text', maxFontSizeMultiplier: 1.4 } as const;
        return (
          <Touchable
            key={lead}
            role="radio"
            aria-checked={chosen}
            disabled={passed}
            onPress={() => onChange(lead)}
            style={[styles.tile, chosen && styles.chosen, passed && styles.passed]}
          >
            <Text variant="title" centred {...text}>
              {lead}
              <Text {...text}>{` ${t('arrivals.minuteUnit')}`}</Text>
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = themed((palette) => ({
  tile: {
    flex: 1,
    minHeight: 66,
    borderRadius: corner.control,
    borderWidth: 2,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  passed: { borderColor: palette.well, backgroundColor: palette.well },
}));
