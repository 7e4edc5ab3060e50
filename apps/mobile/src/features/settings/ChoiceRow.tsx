import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { ChoiceSheet, Icon, IconTile, Inline, Row, Text, type Glyph } from '../../kit/index.ts';

interface ChoiceRowProps<Value extends string> {
  glyph: Glyph;
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** A setting that shows its value, and offers the others in a sheet. */
export function ChoiceRow<Value extends string>({
  glyph,
  title,
  labels,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        leading={<IconTile glyph={glyph} />}
        title={title}
        onPress={() => setChoosing(true)}
        trailing={
          <Inline space="xs">
            <Text colour="muted">{labels[value]}</Text>
            <Icon glyph={ChevronRight} size={18} colour="muted" />
          </Inline>
        }
      />
      {choosing && (
        <ChoiceSheet
          title={title}
          choices={Object.keys(labels) as Value[]}
          chosen={value}
          describe={(choice) => ({ title: labels[choice] })}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
