import { brotliCompressSync, gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { oneOf, tdxPath } from './index.ts';
import { scriptedTdx } from './testing/scripted-tdx.ts';

const query = { path: '/v2/Things', row: z.object({ id: z.number() }) };

describe('a call to TDX', () => {
  it('shares one token with every other', async () => {
    const { client, calls, tokenForms } = await scriptedTdx([{}]);
    await Promise.all([client.json(query), client.json(query)]);
    await client.json(query);
    expect(tokenForms).toEqual([
      { grant_type: 'client_credentials', client_id: 'id', client_secret: 'a&b=c' },
    ]);
    expect(calls.map(({ headers }) => headers.authorization)).toEqual(
      Array(3).fill('Bearer token-1'),
    );
  });

  it('keeps text as text in the path and the filter', async () => {
    const { client, calls } = await scriptedTdx([{}]);
    await client.json({
      path: tdxPath`/v2/Route/${'15A(后頭進/黃厝出)?'}`,
      select: ['A', 'B'],
      filter: oneOf('Name', ["King's Rd", 'A&B #1+']),
    });
    const { pathname, searchParams } = calls[0].url;
    expect(pathname.split('/').map(decodeURIComponent).at(3)).toBe('15A(后頭進/黃厝出)?');
    expect(Object.fromEntries(searchParams)).toEqual({
      $select: 'A,B',
      $filter: "Name eq 'King''s Rd' or Name eq 'A&B #1+'",
      $format: 'JSON',
    });
  });

  it.each([
    ['gzip', gzipSync],
    ['br', brotliCompressSync],
  ])('reads %s, and is metered by its compressed size', async (encoding, compress) => {
    const rows = Array(500).fill({ id: 1 });
    const body = compress(JSON.stringify(rows));
    const sizes = [];
    const { client } = await scriptedTdx([{ body, headers: { 'content-encoding': encoding } }]);
    const onAnswer = ({ bytes }) => sizes.push(bytes.length);
    expect(await client.rows(query, { onAnswer })).toEqual(rows);
    expect(sizes).toEqual([body.length]);
  });

  it('reuses an answer that has not changed', async () => {
    const headers = { 'last-modified': 'Thu, 07 Jan 2027 00:00:00 GMT' };
    const script = [{ body: '[{"id":1}]', headers }, { status: 304 }];
    const { client, calls } = await scriptedTdx(script, { answers: new Map() });
    await client.rows(query);
    expect(await client.rows(query)).toEqual([{ id: 1 }]);
    expect(calls[1].headers['if-modified-since']).toBe(headers['last-modified']);
  });

  it.each([
    ['a bare list', '[{"id":1},{"id":"x"},null]'],
    ['an envelope', '{"UpdateInterval":30,"Items":[{"id":1},{}]}'],
    ['a byte order mark', '\ufeff[{"id":1}]'],
  ])('keeps the good rows of %s', async (_, body) => {
    const { client } = await scriptedTdx([{ body }]);
    expect(await client.rows(query)).toEqual([{ id: 1 }]);
  });
});

describe('a fault at TDX', () => {
  it('renews a refused token', async () => {
    const { client, calls } = await scriptedTdx([{ status: 401 }, {}], { retries: 0 });
    await client.json(query);
    expect(calls[1].headers.authorization).toBe('Bearer token-2');
  });

  it('is tried again while it may pass', async () => {
    const script = [{ status: 500 }, { status: 429 }, { body: '[{"id' }, { body: '[{"id":1}]' }];
    const { client } = await scriptedTdx(script);
    expect(await client.rows(query)).toEqual([{ id: 1 }]);
  });

  it.each([
    ['rejected', { status: 400 }, 1],
    ['credentials', { status: 401 }, 2],
    ['throttled', { status: 429 }, 3],
    ['unavailable', { status: 503 }, 3],
    ['malformed', { body: '<html>' }, 3],
    ['malformed', { body: '{"Message":"x"}' }, 1],
    ['malformed', { body: '[{},{}]' }, 1],
  ])('ends as %s after %o', async (fault, answer, tries) => {
    const { client, calls } = await scriptedTdx([answer], { retries: 2 });
    await expect(client.rows(query)).rejects.toMatchObject({ fault });
    expect(calls).toHaveLength(tries);
  });

  it('names the keys and the points when no token is given', async () => {
    const { client, calls } = await scriptedTdx([{}], { tokenStatus: 400 });
    await expect(client.json(query)).rejects.toThrow(/TDX_CLIENT_ID.*points/);
    expect(calls).toEqual([]);
  });

  it('gives up on an answer that never comes', async () => {
    const { client } = await scriptedTdx([{ hang: true }], { timeout: 100, retries: 0 });
    await expect(client.json(query)).rejects.toThrow(/took too long/);
  });

  it('holds back every call for as long as TDX asks', async () => {
    const script = [{ status: 429, headers: { 'retry-after': '60' } }, {}];
    const { client, calls } = await scriptedTdx(script, { retries: 0, patience: 1000 });
    await expect(client.json(query)).rejects.toThrow('429');
    await expect(client.json({ path: '/v2/Others' })).rejects.toMatchObject({ fault: 'throttled' });
    expect(calls).toHaveLength(1);
  });
});
