import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/index.ts';
import { StopSign } from './StopSign.tsx';

/** A bus coming into view under the mountains. */
export function BusScene(): ReactElement {
  const { brand, brandTint, card, rule, sign, soonTint, text, well } = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 240">
      <Circle cx={248} cy={58} r={26} fill={soonTint} />
      <Path d="M0 140L52 66L86 102L132 44L196 122L232 94L320 156V200H0Z" fill={well} />
      <Path d="M0 166C70 112 140 132 196 150S290 128 320 140V200H0Z" fill={brandTint} />
      <Rect y={196} width={320} height={44} fill={well} />
      <Path d="M0 196H320" stroke={rule} strokeWidth={2} />
      <Path d="M8 220H320" stroke={card} strokeWidth={3} strokeDasharray="22 16" />
      <Path
        d="M26 140H44M14 156H42M26 172H44"
        stroke={brand}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M68 118H196Q214 118 216 138L219 178Q219 188 209 188H68Q58 188 58 178V128Q58 118 68 118Z"
        fill={brand}
      />
      {[68, 97, 126].map((x) => (
        <Rect key={x} x={x} y={130} width={24} height={24} rx={4} fill={card} />
      ))}
      <Rect x={58} y={162} width={94} height={5} fill={sign} />
      <Rect x={156} y={130} width={22} height={50} rx={4} fill={brandTint} />
      <Path
        d="M188 130H200Q208 130 209 140L210 158H188Q184 158 184 154V134Q184 130 188 130Z"
        fill={card}
      />
      <Rect x={210} y={168} width={9} height={7} rx={3} fill={sign} />
      {[90, 194].map((x) => (
        <Circle key={x} cx={x} cy={188} r={8} fill={card} stroke={text} strokeWidth={7} />
      ))}
      <StopSign x={272} y={194} scale={2} lit />
    </Svg>
  );
}
