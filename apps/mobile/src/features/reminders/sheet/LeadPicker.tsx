import { LEADS, type Lead } from '@lailo/transit/reminders';
import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Inline, Text, Touchable, useLargeText } from '../../../kit/index.ts';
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
  const beforeUnit = useLargeText() ? '\n' : ' ';
  return (
    <Inline role="radiogroup" aria-label={label}>
      {LEADS.map((lead) => {
        const [chosen, passed] = [lead === value, !leads.includes(lead)];
        const colour = chosen ? 'brand' : 'text';
        return (
          <Touchable
            key={lead}
            role="radio"
            aria-checked={chosen}
            disabled={passed}
            onPress={() => onChange(lead)}
            style={[styles.tile, chosen && styles.chosen, passed && styles.passed]}
          >
            <Text variant="title" centred colour={colour}>
              {lead}
              <Text colour={colour}>{beforeUnit + t('arrivals.minuteUnit')}</Text>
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
