import { centreOf, LETTERING, type Box, type Label, type LineTitle } from '@lailo/transit/metro';
import { memo, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useWords } from '../../../i18n/useWords.ts';
import { corner, inkOn, usePalette } from '../../../theme/index.ts';
import { Lettered } from './Lettered.tsx';

const SHARE_OF_WIDTH = { start: 0, middle: 0.5, end: 1 };

/** In both languages, the rider's own on top and in bold. */
export const StationName = memo(function StationName({ label }: { label: Label }): ReactElement[] {
  const { language } = useWords();
  const { text, muted } = usePalette();
  const zh = [{ words: label.zh, own: language !== 'en', ...LETTERING.zh }];
  const en = label.en.map((words) => ({ words, own: language === 'en', ...LETTERING.en }));
  const x = label.x + label.width * SHARE_OF_WIDTH[label.align];
  return (language === 'en' ? [...en, ...zh] : [...zh, ...en]).map((line, index, lines) => (
    <Lettered
      key={index}
      x={x}
      y={lines.slice(0, index).reduce((y, above) => y + above.leading, label.y + line.leading / 2)}
      size={line.own ? line.size : line.secondSize}
      ink={line.own ? text : muted}
      bold={line.own}
      align={label.align}
    >
      {line.words}
    </Lettered>
  ));
});

export function ExpressTag({ box }: { box: Box }): ReactElement {
  const { t } = useWords();
  const { brand, brandTint } = usePalette();
  return (
    <>
      <Rect {...box} rx={corner.badge} fill={brandTint} />
      <Lettered {...centreOf(box)} size={LETTERING.en.size} ink={brand}>
        {t('metro.express')}
      </Lettered>
    </>
  );
}

export function LineName({ line: { name, colour }, box }: LineTitle): ReactElement {
  return (
    <>
      <Rect {...box} rx={corner.badge} fill={colour} />
      <Lettered {...centreOf(box)} size={LETTERING.title.size} ink={inkOn(colour)}>
        {`${name.zh} ${name.en}`}
      </Lettered>
    </>
  );
}
