import { useState, type ReactNode } from 'react';
import { CountdownPreview } from './previews/CountdownPreview.tsx';
import { WatchPreview } from './previews/WatchPreview.tsx';
import { WidgetPreview } from './previews/WidgetPreview.tsx';
import { Suggestions } from './Suggestions.tsx';

const PAGES = {
  Ideas: Suggestions,
  Widget: WidgetPreview,
  Countdown: CountdownPreview,
  Watch: WatchPreview,
};
type PageName = keyof typeof PAGES;

/** Things to try, and what the app shows outside itself. */
export function Guide(): ReactNode {
  const [chosen, choose] = useState<PageName>('Ideas');
  const Page = PAGES[chosen];
  return (
    <>
      <nav className="dev-card dev-pages" aria-label="Guide">
        <div className="dev-choice">
          {(Object.keys(PAGES) as PageName[]).map((name) => (
            <button key={name} aria-pressed={name === chosen} onClick={() => choose(name)}>
              {name}
            </button>
          ))}
        </div>
      </nav>
      <Page />
    </>
  );
}
