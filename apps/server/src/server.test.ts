import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from './testing';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test('health answers once the database does', async () => {
  const response = await fetch(`${server.url}/api/health`);
  expect(await response.json()).toEqual({ status: 'ok' });
});

test('an unknown address is a problem document', async () => {
  const response = await fetch(`${server.url}/api/nothing`);
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toMatchObject({ code: 'not_found', status: 404 });
});
