import { tellingStops, type Pattern, type Variant } from '@lailo/transit';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWords, type Words } from '../../i18n/useWords.ts';
import { Card, Icon, Row, Sheet } from '../../kit/index.ts';

export function wordEnds({ say }: Words, { calls }: Pattern): string {
  return `${say(calls[0]!.stop.name)} – ${say(calls[calls.length - 1]!.stop.name)}`;
}

interface VariantSheetProps {
  variants: Variant[];
  chosen: Variant;
  onChoose(variant: Variant): void;
  onClose(): void;
}

export function VariantSheet({
  variants,
  chosen,
  onChoose,
  onClose,
}: VariantSheetProps): ReactElement {
  const words = useWords();
  const { t, say, dotted } = words;
  return (
    <Sheet title={t('route.variants')} onClose={onClose}>
      <Card role="radiogroup" aria-label={t('route.variants')}>
        {variants.map((variant) => {
          const { pattern } = variant;
          const checked = pattern.id === chosen.pattern.id;
          const stops = tellingStops(variant, variants).map((stop) => say(stop.name));
          return (
            <Row
              key={pattern.id}
              role="radio"
              aria-checked={checked}
              strong={checked}
              title={wordEnds(words, pattern)}
              caption={dotted(
                say(pattern.name),
                stops.length > 0 && t('route.via', { stops: stops.join(t('common.listComma')) }),
                t('route.stopCount', { total: pattern.calls.length }),
              )}
              trailing={checked && <Icon glyph={Check} colour="brand" />}
              onPress={() => onChoose(variant)}
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
