import { TDX_BASE_URL, TDX_TOKEN_URL } from '@lailo/tdx';
import { z } from 'zod';

const positiveNumber = z.coerce.number().positive();

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be an address, a range such as 10.0.0.0/8, loopback, linklocal or uniquelocal',
);
const proxyList = z
  .string()
  .transform((text) => text.split(/\s*,\s*/))
  .pipe(z.array(proxy));

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  BUNDLE_PATH: z.string(),
  TDX_CLIENT_ID: z.string(),
  TDX_CLIENT_SECRET: z.string(),
  TDX_BASE_URL: z.url().default(TDX_BASE_URL),
  TDX_TOKEN_URL: z.url().default(TDX_TOKEN_URL),
  // The free plan's limits, so that a relay left unconfigured never overspends.
  TDX_CALLS_PER_MINUTE: positiveNumber.default(5),
  TDX_MONTHLY_POINTS: positiveNumber.default(3),
  RATE_LIMIT_PER_MINUTE: positiveNumber.int().default(1200),
  TRUST_PROXY: proxyList.optional(),
  APNS_TEAM_ID: z.string().length(10).optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_KEY_ID: z.string().length(10).optional(),
  APNS_KEY_PATH: z.string().optional(),
  APNS_URL: z.url().default('https://api.push.apple.com'),
  APNS_SANDBOX_KEY_ID: z.string().length(10).optional(),
  APNS_SANDBOX_KEY_PATH: z.string().optional(),
  APNS_SANDBOX_URL: z.url().default('https://api.sandbox.push.apple.com'),
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws one message that names every setting that is missing or wrong. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  // A line left blank in .env means unset.
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = settingsSchema.safeParse(Object.fromEntries(given), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['The relay cannot start with these settings:', ...faults].join('\n'));
}
