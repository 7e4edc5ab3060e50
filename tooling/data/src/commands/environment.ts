import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** The environment, over `.env`. A blank value, as `.env.example` leaves them, means unset. */
export function readEnvironment(file = '.env'): NodeJS.Dict<string> {
  const saved = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
  const settings = [...Object.entries(saved), ...Object.entries(process.env)];
  return Object.fromEntries(settings.filter(([, value]) => value));
}
