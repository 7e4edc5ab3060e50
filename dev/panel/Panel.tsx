import { darkPalette, lightPalette } from '@lailo/mobile/src/theme/palette.ts';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { BusCard } from './BusCard.tsx';
import { ClockCard } from './ClockCard.tsx';
import { colourVariables } from './colours.ts';
import { Guide } from './Guide.tsx';
import { Masthead } from './Masthead.tsx';
import './page.css';
import { PHONE_FRAME, phoneAddress } from './phone-frame.ts';
import { PhoneCard } from './PhoneCard.tsx';
import { useIsSimulated } from './simulation.ts';
import { SourceCard } from './SourceCard.tsx';

/** The app in a frame of its own, so that it measures a phone's window, beside the controls. */
export function Panel(): ReactNode {
  const isSimulated = useIsSimulated();
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;

  return (
    <div className="dev-page" style={colourVariables(palette)}>
      <main className="dev-phone">
        <iframe name={PHONE_FRAME} title="來囉 Lailo" src={phoneAddress()} />
      </main>
      <aside className="dev-guide" aria-label="About this page">
        <Masthead />
        <Guide />
      </aside>
      <aside className="dev-controls" aria-label="Controls">
        <PhoneCard />
        {isSimulated && (
          <>
            <ClockCard />
            <BusCard />
            <SourceCard />
          </>
        )}
      </aside>
    </div>
  );
}
