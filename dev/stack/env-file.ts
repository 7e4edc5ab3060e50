import { existsSync } from 'node:fs';

const ENV_FILE = new URL('../../.env', import.meta.url);

if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
