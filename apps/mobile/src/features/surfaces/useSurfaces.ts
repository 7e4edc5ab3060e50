import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDevice } from '../../hooks/useDevice.ts';
import { useVisible } from '../../hooks/useVisible.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useFavourites } from '../favourites/store.ts';

/** The surface keeps what it has until its next refresh. */
const leaveAsItIs = (): void => undefined;

/** Keeps the widget and the watch in step with the rider's favourites and language. */
export function useSurfaces(): void {
  const { widget, watch } = useDevice();
  const { language } = useWords();
  const favourites = useFavourites((list) => list.items);
  const pins = useFavourites(useShallow(({ items }) => items.filter((it) => it.pinnedToWidget)));
  // The widget is what the rider sees next on leaving the app.
  const inFront = useVisible();

  useEffect(() => {
    widget.redraw().then(widget.refresh).catch(leaveAsItIs);
  }, [widget, pins, language, inFront]);

  useEffect(() => {
    watch?.redraw().catch(leaveAsItIs);
  }, [watch, favourites, language]);
}
