import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { FAKE_KEYS, type Account } from './account.ts';

export const TOKEN_PATH = '/auth/realms/TDXConnect/protocol/openid-connect/token';

const credentialsSchema = z.object({
  grant_type: z.literal('client_credentials'),
  client_id: z.literal(FAKE_KEYS.clientId),
  client_secret: z.literal(FAKE_KEYS.clientSecret),
});

export async function tokenApi(
  server: FastifyInstance,
  { account }: { account: Account },
): Promise<void> {
  server.removeAllContentTypeParsers();
  await server.register(formbody);

  server.post(TOKEN_PATH, async (request, reply) => {
    // TDX answers wrong keys and a spent account alike.
    const spent = account.outage?.kind === 'outOfPoints';
    if (!spent && credentialsSchema.safeParse(request.body).success) return account.issueToken();
    reply.code(400);
    return { error: 'unauthorized_client', error_description: 'Invalid client credentials' };
  });
}
