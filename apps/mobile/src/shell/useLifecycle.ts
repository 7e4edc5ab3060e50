import { focusManager, onlineManager } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { startTicking } from '../hooks/useClock.ts';
import { useVisible } from '../hooks/useVisible.ts';
import { applyChosenLanguage } from '../i18n/index.ts';
import type { Device } from '../ports/index.ts';

/** Ties queries, the clock and the language to the phone's connection and foreground. */
export function useLifecycle({ clock, connection }: Device): void {
  useLayoutEffect(() => {
    onlineManager.setEventListener((setOnline) => connection.watch(setOnline));
    focusManager.setEventListener((setFocused) => {
      const changes = AppState.addEventListener('change', (state) =>
        setFocused(state !== 'background'),
      );
      return () => changes.remove();
    });
  }, [connection]);

  const inFront = useVisible();
  useLayoutEffect(() => {
    if (!inFront) return;
    applyChosenLanguage();
    return startTicking(clock);
  }, [clock, inFront]);
}
