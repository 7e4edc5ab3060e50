const KEY = 'lailo-dev.simulator';

// Navigation rewrites the address, so the choice is kept for reloads of this tab.
const asked = new URLSearchParams(window.location.search).get('simulator');
if (asked) sessionStorage.setItem(KEY, asked);

export const simulatorUrl: string =
  sessionStorage.getItem(KEY) ?? process.env.EXPO_PUBLIC_SIMULATOR_URL ?? 'http://127.0.0.1:3001';

export async function readControl<Answer>(path: string): Promise<Answer> {
  const response = await fetch(`${simulatorUrl}/control/${path}`);
  return (await response.json()) as Answer;
}
