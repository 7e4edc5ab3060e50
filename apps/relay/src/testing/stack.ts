import { startStack } from '@lailo/dev/stack/index.ts';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

export const TAIPEI_307 = 'TPE16111';
/** For `expect.poll`, on a busy machine. */
export const PATIENTLY = { timeout: 40_000, interval: 100 };

function withRequests(stack) {
  const get = (path, init) => fetch(stack.relayUrl + path, init);
  return { ...stack, get, json: async (path) => (await get(path)).json() };
}

/** A stack for the whole file or suite. Its fields are there once the tests run. */
export function sharedStack(options) {
  const stack = {};
  beforeAll(async () => void Object.assign(stack, withRequests(await startStack(options))));
  afterAll(() => stack.stop?.());
  return stack;
}

/** A stack for the running test alone. */
export async function ownStack(options) {
  const stack = await startStack(options);
  onTestFinished(() => stack.stop());
  return withRequests(stack);
}
