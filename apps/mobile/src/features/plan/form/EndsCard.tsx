import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Card,
  Icon,
  IconButton,
  Inline,
  Text,
  Touchable,
  useLargeText,
} from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import type { Trip, TripDraft } from '../trip.ts';
import { wordEnd } from '../wording.ts';
import { glyphOfEnd } from './glyphs.ts';

const ENDS = ['from', 'to'] as const;

interface EndsCardProps {
  draft: TripDraft;
  onPick(end: keyof Trip): void;
  onSwap(): void;
}

/** The origin over the destination, each with the whole width for an address. */
export function EndsCard({ draft, onPick, onSwap }: EndsCardProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const largeText = useLargeText();
  return (
    <Card>
      {ENDS.map((end) => {
        const place = draft[end];
        const name = place ? wordEnd(words, place) : t(`plan.prompts.${end}`);
        return (
          <Inline key={end}>
            <Touchable
              aria-label={words.sentence(t(`plan.ends.${end}`), name)}
              onPress={() => onPick(end)}
              style={styles.field}
            >
              <Inline space="md">
                <Icon glyph={glyphOfEnd(place)} colour={end === 'from' ? 'brand' : 'arriving'} />
                <Text
                  bold={typeof place === 'object'}
                  colour={place ? 'text' : 'muted'}
                  numberOfLines={largeText ? undefined : 2}
                >
                  {name}
                </Text>
              </Inline>
            </Touchable>
            {end === 'to' && (
              <IconButton
                glyph={ArrowUpDown}
                size={20}
                colour="muted"
                label={t('plan.swap')}
                onPress={onSwap}
              />
            )}
          </Inline>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: 50, paddingHorizontal: gap.md, paddingVertical: gap.xs },
});
