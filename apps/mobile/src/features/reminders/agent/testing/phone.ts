import { RecordingPush } from '@lailo/dev/browser/reminders/recording-push.ts';
import { toTaipeiIso } from '@lailo/transit';
import { createStore } from 'zustand';
import { ReminderAgent } from '../agent.ts';
import { NO_REMINDERS, reminderStateSchema } from '../state.ts';

export const WISH = {
  type: 'board',
  routeId: 'TPE16111',
  direction: 0,
  stopId: 'TPE15250',
  visit: 1,
  leadMin: 5,
  mode: 'bus',
  route: { zh: '307', en: '307' },
  stop: { zh: '臺北車站', en: 'Taipei Main Station' },
  headsign: { zh: '撫遠街', en: 'Fuyuan St.' },
};

const join = (...parts) => parts.filter(Boolean).join();
const WORDS = {
  language: 'en',
  t: (key, values = {}) => join(key, ...Object.values(values)),
  say: (name) => name.en,
  duration: String,
  dotted: join,
  sentence: join,
};

/** Lets every promise that waits on nothing outside run to its end. */
export const settled = () => new Promise((resolve) => setImmediate(resolve));

/** A phone whose alarms, lock screen and stored state outlive each launch of its agent. */
export function createPhone() {
  let now = Date.parse('2027-01-07T08:00:00+08:00');
  let ids = 0;
  const clock = { now: () => now };
  const phone = {
    push: new RecordingPush(clock),
    shown: [],
    alarms: new Map(),
    cards: new Map(),
    held: null,
    inMinutes: (minutes) => toTaipeiIso(now + minutes * 60_000),
    states: () => phone.store.getState().reminders.map(({ state }) => state),

    /** A dozing phone holds its alarms back. */
    pass(minutes, { dozing = false } = {}) {
      now += minutes * 60_000;
      for (const [id, { notification, at }] of phone.alarms) {
        if (at <= now && !dozing && phone.alarms.delete(id)) phone.shown.push(notification);
      }
    },
    enterTunnel() {
      phone.push.failure = new TypeError('Network request failed');
      [...phone.push.listeners].forEach((listener) => listener.onLost());
      return settled();
    },
    leaveTunnel() {
      phone.push.failure = undefined;
      phone.reportConnection(true);
      return settled();
    },
    launch() {
      const saved = JSON.stringify(phone.store?.getState() ?? NO_REMINDERS);
      phone.store = createStore(() => reminderStateSchema.parse(JSON.parse(saved)));
      phone.push.listeners.clear();
      phone.agent = new ReminderAgent({ ...services, push: phone.push, store: phone.store });
      phone.agent.start();
      return settled();
    },
  };
  const services = {
    clock,
    words: () => WORDS,
    newId: () => `id${++ids}`,
    connection: { watch: (listener) => (phone.reportConnection = listener)(true) },
    notifications: {
      show: async (notification) => phone.shown.push(notification),
      schedule: async (notification, delay) =>
        phone.alarms.set(notification.id, { notification, at: now + delay }),
      isScheduled: async (id) => phone.alarms.has(id),
      unschedule: async (id) => phone.alarms.delete(id),
    },
    background: {
      hold: async (reason) => (phone.held = reason),
      release: async () => (phone.held = null),
    },
    countdown: {
      start: async (card) => phone.cards.set(card.id, card),
      update: async (card) => Object.assign(phone.cards.get(card.id), card),
      end: async (id) => phone.cards.delete(id),
      running: async () => [...phone.cards.keys()],
      watch: (listener) => (phone.changeCard = listener),
    },
  };
  void phone.launch();
  return phone;
}
