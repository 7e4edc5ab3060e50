import { expect, test } from 'vitest';
import { planDev } from './dev-plan.ts';

const at = (time) => Date.parse(`2027-01-07T${time}+08:00`);
const KEYS = { TDX_CLIENT_ID: 'id', TDX_CLIENT_SECRET: 'secret' };

test.each([
  ['05:59', at('08:00')],
  ['06:00', undefined],
  ['20:59', undefined],
  ['21:00', at('08:00')],
])('at %s the clock starts in the morning only if few buses run', (time, morning) => {
  expect(planDev({}, at(time)).morning).toBe(morning);
});

test("real keys get the real time, their own database and none of the simulator's limits", () => {
  const plan = planDev(KEYS, at('23:00'));
  expect(plan).toMatchObject({ morning: undefined, databaseName: 'lailo_dev_tdx', settings: KEYS });
  expect(Object.keys(plan.settings)).toContain('TDX_MONTHLY_POINTS');
});

test('blank lines of .env change nothing', () => {
  const blank = { TDX_CLIENT_ID: '', TDX_MONTHLY_POINTS: '3', PORT: '' };
  expect(planDev(blank, at('12:00'))).toEqual(planDev({}, at('12:00')));
});

test('another relay port gets another database', () => {
  expect(planDev({}, 0).databaseName).toBe('lailo_dev');
  expect(planDev({ PORT: '4000' }, 0).databaseName).toBe('lailo_dev_4000');
  expect(() => planDev({ APP_PORT: 'web' }, 0)).toThrow('APP_PORT must be a port number');
});
