import { secretSchema } from '@lailo/contract/reminders';

const SECRET_BYTES = 32;

export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  randomBytes(count: number): Uint8Array;
}

async function readOrMake(vault: Vault): Promise<string> {
  const kept = secretSchema.safeParse(await vault.read());
  if (kept.success) return kept.data;
  const bytes = vault.randomBytes(SECRET_BYTES);
  const secret = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await vault.write(secret);
  return secret;
}

/** What tells this install's reminders from all others. It is made when first needed. */
export function installSecret(vault: Vault): () => Promise<string> {
  let secret: Promise<string> | undefined;
  return () => {
    secret ??= readOrMake(vault);
    secret.catch(() => (secret = undefined));
    return secret;
  };
}
