import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Card } from './Card.tsx';
import { Icon } from './Icon.tsx';
import { Row, type RowProps } from './Row.tsx';
import { Sheet } from './Sheet.tsx';

interface ChoiceSheetProps<Choice> {
  title: string;
  choices: readonly Choice[];
  chosen: Choice;
  describe(choice: Choice): Pick<RowProps, 'title' | 'caption'>;
  onChoose(choice: Choice): void;
  onClose(): void;
}

/** A sheet that closes once the rider has picked one of its rows. */
export function ChoiceSheet<Choice>({
  title,
  choices,
  chosen,
  describe,
  onChoose,
  onClose,
}: ChoiceSheetProps<Choice>): ReactElement {
  return (
    <Sheet title={title} revealAt={choices.indexOf(chosen) / choices.length} onClose={onClose}>
      <Card role="radiogroup" aria-label={title}>
        {choices.map((choice, index) => (
          <Row
            key={index}
            {...describe(choice)}
            role="radio"
            aria-checked={choice === chosen}
            strong={choice === chosen}
            trailing={choice === chosen && <Icon glyph={Check} colour="brand" />}
            onPress={() => {
              onChoose(choice);
              onClose();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
