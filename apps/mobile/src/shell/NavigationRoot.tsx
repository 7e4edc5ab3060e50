import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ReminderHost } from '../features/reminders/ReminderHost.tsx';
import { Screens } from '../navigation.tsx';
import { useDarkScheme, usePalette } from '../theme/index.ts';
import { linking } from './linking.ts';

export function NavigationRoot(): ReactElement {
  const palette = usePalette();
  const dark = useDarkScheme();
  const theme = useMemo(() => {
    const { background, card, text, brand, rule, arriving } = palette;
    const colors = { background, card, text, primary: brand, border: rule, notification: arriving };
    return { ...DefaultTheme, dark, colors };
  }, [dark, palette]);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <Screens />
        <ReminderHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
