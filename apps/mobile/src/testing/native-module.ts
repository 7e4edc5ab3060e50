import { jest } from '@jest/globals';

/** One of our own native modules. `emit` settles once its listeners have. */
export function fakeNativeModule(...functions) {
  const listeners = new Set();
  return {
    ...Object.fromEntries(functions.map((name) => [name, jest.fn(async () => [])])),
    addListener(event, hear) {
      const listener = { event, hear };
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (name, body) =>
      Promise.all([...listeners].map(({ event, hear }) => event === name && hear(body))),
  };
}
