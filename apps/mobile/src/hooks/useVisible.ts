import { NavigationContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Whether the app is in front and, inside a screen, whether that screen is too. */
export function useVisible(): boolean {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        focusManager.subscribe(onChange),
        screen?.addListener('focus', onChange),
        screen?.addListener('blur', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(
    subscribe,
    () => focusManager.isFocused() && (screen?.isFocused() ?? true),
  );
}
