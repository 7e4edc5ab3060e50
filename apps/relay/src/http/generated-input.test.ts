import { ERROR_STATUS } from '@lailo/contract';
import { allRoutes, allStations, patternsOfRoute } from '@lailo/network';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BundleService } from '../bundle/bundle.service.ts';
import { requestsFor } from '../testing/generated-requests.ts';
import { TAIPEI_307, sharedStack } from '../testing/stack.ts';

const stack = sharedStack();

/** Real values, by the field names that take them, carry requests past validation. */
async function realValues(bundle) {
  const coach = (await allRoutes(bundle)).find(({ mode }) => mode === 'coach');
  const [{ id: patternId, calls }] = await patternsOfRoute(bundle, TAIPEI_307);
  const stations = (await allStations(bundle)).filter(({ kind }) => kind === 'thsr');
  return [
    [/route/i, [TAIPEI_307, coach.id]],
    [/^lat$/, [25.04, 0]],
    [/^lon$/, [121.55, 180]],
    [/token/, ['ab'.repeat(32)]],
    [/pattern/, [patternId]],
    [/plate|train|^no$/i, ['123', '0803']],
    [/stop/i, calls.map(({ stopId }) => stopId)],
    [/from|to$|station/i, ['1000', ...stations.map(({ id }) => id)]],
  ];
}

it('answers generated input to every documented endpoint without an internal error', async () => {
  const document = await stack.json('/docs');
  const known = await realValues(stack.relay.get(BundleService));
  expect(Object.keys(document.paths)).toEqual(expect.arrayContaining(['/eta', '/vehicles']));

  for (const [template, operations] of Object.entries(document.paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const requests = requestsFor({ template, method, operation, document, known });
      let accepted = 0;
      const isAnswered = fc.asyncProperty(requests, async ({ path, ...init }) => {
        const response = await stack.get(path, init);
        if (response.ok) {
          accepted++;
          // An event stream never ends.
          return response.body?.cancel();
        }
        const { code } = await response.json();
        expect(code).not.toBe('internal');
        expect(response.status).toBe(ERROR_STATUS[code]);
      });
      await fc.assert(isAnswered, { seed: 307, numRuns: 150, endOnFailure: true });
      expect(accepted, `requests that ${method} ${template} accepted`).toBeGreaterThan(0);
    }
  }
});
