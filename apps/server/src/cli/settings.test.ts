import { expect, test } from 'vitest';
import { announcement, lanUrls } from './announcement';
import { readSettings } from './settings';

test('by default only this computer is served, and nobody may sign up', () => {
  expect(readSettings({ PORT: '', HOST: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    openSignup: false,
    trustProxy: undefined,
    dataDir: expect.stringMatching(/\.data$/),
  });
});

test('reads what the operator sets', () => {
  const settings = readSettings({
    PORT: '8080',
    PUBLIC_URL: 'https://shop.example/',
    OPEN_SIGNUP: '1',
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
  });
  expect(settings).toMatchObject({
    port: 8080,
    publicUrl: 'https://shop.example',
    openSignup: true,
    trustProxy: 'loopback, 10.0.0.0/8',
  });
  expect(readSettings({ OPEN_SIGNUP: '0' }).openSignup).toBe(false);
});

test('reads folders and buckets to back up to', () => {
  const BACKUP_DESTINATIONS = '/mnt/备份, https://id:a%2Fb@s3.example/shop/till?region=cn-1,';
  expect(readSettings({ BACKUP_DESTINATIONS }).destinations).toEqual([
    { kind: 'folder', path: '/mnt/备份' },
    {
      kind: 'bucket',
      endpoint: 'https://s3.example',
      bucket: 'shop',
      prefix: 'till',
      region: 'cn-1',
      pathStyle: false,
      accessKey: 'id',
      secretKey: 'a/b',
    },
  ]);
});

test.each([
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['HOST', 'http://0.0.0.0'],
  ['PUBLIC_URL', 'shop.example'],
  ['PUBLIC_URL', 'https://shop.example/till'],
  ['DATABASE_URL', 'mysql://root:secret@db/shop'],
  ['OPEN_SIGNUP', 'maybe'],
  ['BACKUP_DESTINATIONS', '/mnt/nas, ftp://key:secret@files.example/shop'],
  ['BACKUP_DESTINATIONS', 'https://key:secret@s3.example'],
  ['LOG_LEVEL', 'loud'],
  ['TRUST_PROXY', 'true'],
  ['ALIPAY_GATEWAY', 'ftp://gateway.example'],
  ['TLS_CERT_FILE', 'cert.pem'],
])('refuses %s=%s in one line that names it', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^.*${name}.*$`));
  expect(read).not.toThrow(/secret/);
});

test('refuses TLS files that are not a certificate and its key', () => {
  const notPem = import.meta.filename;
  expect(() => readSettings({ TLS_CERT_FILE: notPem, TLS_KEY_FILE: notPem })).toThrow(/PEM pair/);
});

test('shows the set-up code only when other devices can reach the server', () => {
  const shown = (env: NodeJS.ProcessEnv) => announcement(readSettings(env), 'K7M2P9QX');
  expect(shown({})).not.toContain('K7M2P9QX');
  expect(shown({ HOST: '0.0.0.0' })).toContain('K7M2P9QX');
  expect(shown({ PUBLIC_URL: 'https://shop.example' })).toContain('K7M2P9QX');
});

test('gives phones an address only when it listens beyond loopback', () => {
  expect(lanUrls(readSettings({}))).toEqual([]);
  expect(lanUrls(readSettings({ HOST: '192.168.1.8' }))).toEqual(['http://192.168.1.8:3000']);
});
