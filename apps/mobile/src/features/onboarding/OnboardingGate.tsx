import type { ReactNode } from 'react';
import { z } from 'zod';
import { stored } from '../../storage/stored.ts';
import { Onboarding } from './Onboarding.tsx';

const useOnboarding = stored('onboarding', {
  schema: z.object({ finished: z.boolean() }),
  initial: { finished: false },
});

/** Shows the welcome once, in place of the app. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const { finished } = useOnboarding();
  return finished ? (
    children
  ) : (
    <Onboarding onFinish={() => useOnboarding.setState({ finished: true })} />
  );
}
