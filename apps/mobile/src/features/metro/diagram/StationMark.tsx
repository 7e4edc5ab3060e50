import { centreOf, LETTERING, type Mark } from '@lailo/transit/metro';
import { Fragment, memo, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { inkOn, usePalette } from '../../../theme/index.ts';
import { Lettered } from './Lettered.tsx';

/** An outlined code, or for an interchange solid ones inside one rim. */
export const StationMark = memo(function StationMark({ mark }: { mark: Mark }): ReactElement {
  const { card, text } = usePalette();
  const isInterchange = mark.badges.length > 1;
  return (
    <>
      {isInterchange && (
        <Rect {...mark.box} rx={mark.radius} fill={card} stroke={text} strokeWidth={2} />
      )}
      {mark.badges.map(({ box, platform: { id, code, line } }) => (
        <Fragment key={id}>
          <Rect
            {...box}
            rx={box.height / 2}
            fill={isInterchange ? line.colour : card}
            stroke={line.colour}
            strokeWidth={isInterchange ? 0 : 2.5}
          />
          <Lettered
            {...centreOf(box)}
            size={LETTERING.code.size}
            ink={isInterchange ? inkOn(line.colour) : text}
          >
            {code}
          </Lettered>
        </Fragment>
      ))}
    </>
  );
});
