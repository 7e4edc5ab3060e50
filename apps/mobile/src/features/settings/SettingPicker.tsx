import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import {
  ChoiceSheet,
  Icon,
  IconTile,
  Inline,
  Row,
  Text,
  useLargeText,
  type Glyph,
} from '../../kit/index.ts';

interface SettingPickerProps<Value extends string> {
  glyph: Glyph;
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** A setting that shows its value, and offers the others in a sheet. */
export function SettingPicker<Value extends string>({
  glyph,
  title,
  labels,
  value,
  onChange,
}: SettingPickerProps<Value>): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const narrow = useLargeText();
  return (
    <>
      <Row
        leading={<IconTile glyph={glyph} />}
        title={title}
        caption={narrow ? labels[value] : undefined}
        onPress={() => setChoosing(true)}
        trailing={
          <Inline space="xs">
            {!narrow && <Text colour="muted">{labels[value]}</Text>}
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
