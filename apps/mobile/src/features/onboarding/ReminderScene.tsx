import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/index.ts';
import { StopSign } from './StopSign.tsx';

/** A notification ringing while the bus is still two stops away. */
export function ReminderScene(): ReactElement {
  const { background, brand, brandTint, card, onSign, rule, sign, text } = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 240">
      <G strokeLinecap="round" strokeLinejoin="round">
        <Rect x={58} y={34} width={204} height={60} rx={16} fill={brandTint} />
        <Rect
          x={40}
          y={46}
          width={240}
          height={72}
          rx={18}
          fill={background}
          stroke={brand}
          strokeWidth={2}
        />
        <Path
          d="M26 68Q18 82 26 96M294 68Q302 82 294 96"
          fill="none"
          stroke={sign}
          strokeWidth={4}
        />
        <Circle cx={78} cy={82} r={22} fill={sign} />
        <Path
          d="M67 89H89Q86 85 86 79A8 8 0 0 0 70 79Q70 85 67 89ZM76 94H80"
          fill="none"
          stroke={onSign}
          strokeWidth={2.5}
        />
        <Path d="M118 72H214" stroke={brand} strokeWidth={10} />
        <Path d="M117 93H250" stroke={rule} strokeWidth={8} />

        <Path d="M130 192H268" stroke={rule} strokeWidth={5} />
        <Path d="M0 192H130" stroke={brand} strokeWidth={5} />
        {[36, 84, 178, 224].map((x) => (
          <Circle
            key={x}
            cx={x}
            cy={192}
            r={7}
            fill={card}
            stroke={x < 130 ? brand : rule}
            strokeWidth={4}
          />
        ))}
        <Circle cx={130} cy={192} r={20} fill={text} stroke={card} strokeWidth={3} />
        <Path
          d="M122 183H138V199H122ZM122 191H138M125 199V202M135 199V202"
          fill="none"
          stroke={card}
          strokeWidth={2}
        />
        <StopSign x={272} y={194} scale={1.4} lit />
      </G>
    </Svg>
  );
}
