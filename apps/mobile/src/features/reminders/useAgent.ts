import { randomUUID } from 'expo-crypto';
import { useDevice } from '../../hooks/useDevice.ts';
import { currentWords } from '../../i18n/useWords.ts';
import type { Device } from '../../ports/index.ts';
import { storesLoaded } from '../../storage/stored.ts';
import { ReminderAgent } from './agent/agent.ts';
import { useReminders } from './store.ts';

const agents = new WeakMap<Device, ReminderAgent>();

/** A device's one agent, which starts when it is first asked for. */
export function agentOf(device: Device): ReminderAgent {
  const known = agents.get(device);
  if (known) return known;
  const agent = new ReminderAgent({
    ...device,
    store: useReminders,
    words: currentWords,
    newId: randomUUID,
  });
  agents.set(device, agent);
  void storesLoaded().then(() => agent.start());
  return agent;
}

export function useAgent(): ReminderAgent {
  return agentOf(useDevice());
}
