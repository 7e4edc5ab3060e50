import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

const [TEAM_ID, KEY_ID, BUNDLE_ID] = ['TEAM456789', 'KEY4567890', 'test.lailo'];
const TOPICS = { alert: BUNDLE_ID, liveactivity: `${BUNDLE_ID}.push-type.liveactivity` };

/** Checks each push as Apple's documentation says that APNs does. */
function judge(headers, body, publicKey, now) {
  const [head, claims, signature] = headers.authorization?.replace(/^bearer /, '').split('.') ?? [];
  if (!signature) return [403, 'MissingProviderToken'];
  const [{ alg, kid }, { iss, iat }] = [head, claims].map((part) =>
    JSON.parse(Buffer.from(part, 'base64url')),
  );
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  const signed = verify(
    'sha256',
    Buffer.from(`${head}.${claims}`),
    key,
    Buffer.from(signature, 'base64url'),
  );
  if (!signed || alg !== 'ES256' || kid !== KEY_ID || iss !== TEAM_ID)
    return [403, 'InvalidProviderToken'];
  if (Math.abs(now / 1000 - iat) > 3600) return [403, 'ExpiredProviderToken'];
  if (headers[':method'] !== 'POST') return [405, 'MethodNotAllowed'];
  if (!/^\/3\/device\/[0-9a-f]+$/.test(headers[':path'])) return [404, 'BadPath'];
  if (!TOPICS[headers['apns-push-type']]) return [400, 'InvalidPushType'];
  if (headers['apns-topic'] !== TOPICS[headers['apns-push-type']]) return [400, 'BadTopic'];
  if (!['5', '10'].includes(headers['apns-priority'])) return [400, 'BadPriority'];
  if (!/^\d{1,10}$/.test(headers['apns-expiration'])) return [400, 'BadExpirationDate'];
  if (headers['apns-collapse-id']?.length > 64) return [400, 'BadCollapseId'];
  if (body.length > 4096) return [413, 'PayloadTooLarge'];
  return [200];
}

/** APNs on loopback. Each of `faults` answers one push: `[status, reason]`, or `'drop'`. */
export async function startApnsServer(now: () => number) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const folder = mkdtempSync(join(tmpdir(), 'lailo-apns-'));
  const keyPath = join(folder, 'key.p8');
  writeFileSync(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));

  const [pushes, faults, sessions] = [[], [], []];
  const server = createServer()
    .on('session', (session) => sessions.push(session))
    .on('stream', async (stream, headers) => {
      const body = await buffer(stream.iterator({ destroyOnReturn: false }));
      const answer = faults.shift() ?? judge(headers, body, publicKey, now());
      if (answer === 'drop') return stream.session.destroy();
      const [status, reason] = answer;
      pushes.push({ status, headers, payload: JSON.parse(body) });
      stream.respond({ ':status': status });
      stream.end(reason && JSON.stringify({ reason }));
    });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    pushes,
    faults,
    sessions,
    settings: {
      APNS_TEAM_ID: TEAM_ID,
      APNS_BUNDLE_ID: BUNDLE_ID,
      APNS_KEY_ID: KEY_ID,
      APNS_KEY_PATH: keyPath,
      APNS_URL: url,
      APNS_SANDBOX_URL: url,
    },
    stop() {
      sessions.forEach((session) => session.destroy());
      server.close();
      rmSync(folder, { recursive: true });
    },
  };
}
