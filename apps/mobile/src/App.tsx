import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OnboardingGate } from './features/onboarding/OnboardingGate.tsx';
import { DeviceContext } from './hooks/useDevice.ts';
import { useChosenWords, WordsContext } from './i18n/useWords.ts';
import { TextWindow } from './kit/index.ts';
import type { Device } from './ports/index.ts';
import { RelayRefusal } from './relay/client.ts';
import { CrashGuard } from './shell/CrashGuard.tsx';
import { NavigationRoot } from './shell/NavigationRoot.tsx';
import { Toasts } from './shell/Toasts.tsx';
import { Upkeep } from './shell/Upkeep.tsx';
import { useLifecycle } from './shell/useLifecycle.ts';
import { useStorageStatus } from './storage/stored.ts';
import { darkPalette, PaletteContext, useChosenPalette } from './theme/index.ts';

function createQueryClient(): QueryClient {
  const retry = (failures: number, error: Error): boolean =>
    failures < 1 && !(error instanceof RelayRefusal);
  return new QueryClient({ defaultOptions: { queries: { retry } } });
}

export function App({ device }: { device: Device }): ReactElement {
  const [queries] = useState(createQueryClient);
  const palette = useChosenPalette();
  const words = useChosenWords();
  const loaded = useStorageStatus((status) => status.loading === 0);
  useLifecycle(device);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <PaletteContext value={palette}>
            <WordsContext value={words}>
              <QueryClientProvider client={queries}>
                <StatusBar style={palette === darkPalette ? 'light' : 'dark'} />
                <TextWindow>
                  <CrashGuard onRestart={() => queries.clear()}>
                    {loaded && (
                      <OnboardingGate>
                        <NavigationRoot />
                        <Upkeep />
                      </OnboardingGate>
                    )}
                  </CrashGuard>
                  <Toasts />
                </TextWindow>
              </QueryClientProvider>
            </WordsContext>
          </PaletteContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
