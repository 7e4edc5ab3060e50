import { SECOND } from '@lailo/transit';
import { useEffect, useRef, useState } from 'react';
import { useConnected } from '../../hooks/useConnected.ts';
import { useVisible } from '../../hooks/useVisible.ts';
import { useDarkScheme } from '../../theme/index.ts';

const PATIENCE = 8 * SECOND;

interface StreetStyle {
  /** Undefined while Mapbox's streets can't be had. */
  url: string | undefined;
  onLoaded(): void;
  onError(): void;
}

/**
 * A map without a style draws none of our layers either, so one that fails or dawdles is given up.
 * It is tried again when the connection or the rider comes back.
 */
export function useStreetStyle(hasToken: boolean): StreetStyle {
  const wanted = `mapbox://styles/mapbox/${useDarkScheme() ? 'dark' : 'light'}-v11`;
  const connected = useConnected();
  const visible = useVisible();
  const [failed, setFailed] = useState(false);
  const loaded = useRef<string>(undefined);
  const url = hasToken && !failed ? wanted : undefined;

  useEffect(() => {
    if (connected && visible) setFailed(false);
  }, [connected, visible]);

  useEffect(() => {
    if (!url) return;
    const timer = setTimeout(() => setFailed(loaded.current !== url), PATIENCE);
    return () => clearTimeout(timer);
  }, [url]);

  return {
    url,
    onLoaded: () => void (loaded.current = url),
    // A single missing tile is reported in the same way, and is no reason to drop the rest.
    onError: () => url && setFailed(loaded.current !== url),
  };
}
