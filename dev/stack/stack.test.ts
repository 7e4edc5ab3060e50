import { statSync } from 'node:fs';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startRelayProcess, startStack } from './index.ts';
import { requireFreePorts } from './ports.ts';

const stack = await startStack();
afterAll(stack.stop);
const fromBrowser = { origin: 'http://localhost:8081' };

test('a page finds the relay and the bundle through the simulator', async () => {
  expect(await stack.control.config()).toEqual({ relayUrl: stack.relayUrl, simulated: true });
  const bundle = await fetch(`${stack.simulatorUrl}/control/bundle.db`, { headers: fromBrowser });
  expect(bundle.headers.get('access-control-allow-origin')).toBe('*');
  expect((await bundle.arrayBuffer()).byteLength).toBe(statSync(stack.bundlePath).size);
});

test('an ETA set in the simulator reaches a page through the relay', async () => {
  await stack.control.setEta({ routeId: 'TPE16111', stopId: 'TPE15250', seconds: 1800 });
  const response = await fetch(`${stack.relayUrl}/eta?stop=TPE15250`, { headers: fromBrowser });
  expect(response.headers.get('access-control-expose-headers')).toContain('Date');
  const { seconds } = (await response.json()).find(({ routeId }) => routeId === 'TPE16111');
  expect(seconds).toBeGreaterThan(1700);
  expect(seconds).toBeLessThanOrEqual(1800);
});

test('a port in use is named with the setting that moves it', async () => {
  const port = Number(new URL(stack.simulatorUrl).port);
  await expect(requireFreePorts({ SIMULATOR_PORT: port })).rejects.toThrow(
    `Port ${port} is in use. Stop what is using it, or set SIMULATOR_PORT to another.`,
  );
});

test('a relay in its own process follows the shared clock', async () => {
  const relay = await startRelayProcess(stack.environment);
  onTestFinished(() => relay.stop());
  await stack.control.setClock(Date.parse('2027-03-01T12:00Z'));
  const relayDate = async () => (await fetch(`${relay.url}/health`)).headers.get('date');
  await expect.poll(relayDate, { timeout: 20_000 }).toContain('01 Mar 2027');
});
