import type { Call } from '@lailo/transit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, ChoiceSheet, Icon, Row, useLargeText } from '../../kit/index.ts';
import { BoardingTag } from './BoardingTag.tsx';

interface CallFieldProps {
  label: string;
  /** The title of the sheet that it opens. */
  question: string;
  calls: readonly Call[];
  value: Call;
  onChange(call: Call): void;
}

/** A row that shows one of a pattern's stops and lets the rider pick another. */
export function CallField({
  label,
  question,
  calls,
  value,
  onChange,
}: CallFieldProps): ReactElement {
  const { t, say, sentence } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        strong
        stacked={useLargeText()}
        aria-label={sentence(label, say(value.stop.name))}
        leading={<Caption style={styles.label}>{label}</Caption>}
        title={say(value.stop.name)}
        tags={<BoardingTag call={value} />}
        trailing={<Icon glyph={ChevronDown} size={18} colour="muted" />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={question}
          choices={calls}
          chosen={value}
          describe={({ stop, boarding }) => ({
            title: say(stop.name),
            caption: boarding === 'both' ? undefined : t(`common.boarding.${boarding}`),
          })}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 44, flexShrink: 0 } });
