import { expect, test } from 'vitest';
import { engines } from '../package.json';
import { isInstalled, nodeSatisfies } from './requirements.mjs';

test('accepts only the Node versions that package.json names', () => {
  const accepted = ['20.19.4', '20.20.2', '22.13.0', '24.3.0', '24.16.0', '26.0.0'];
  const refused = ['18.20.8', '20.9.0', '20.19.3', '21.7.3', '22.2.0', '23.11.0', '24.2.9'];
  const versions = [...accepted, ...refused];
  expect(versions.filter((version) => nodeSatisfies(version, engines.node))).toEqual(accepted);
});

test('installs when a locked library is missing or differs, but not for an optional one', () => {
  const locked = {
    packages: {
      '': { version: '0.1.0' },
      'node_modules/pg': { version: '8.23.1' },
      'node_modules/fsevents': { version: '2.3.3', optional: true },
    },
  };
  const withPg = (version: string) => ({ packages: { 'node_modules/pg': { version } } });
  expect(isInstalled(locked, withPg('8.23.1'))).toBe(true);
  expect(isInstalled(locked, withPg('8.22.0'))).toBe(false);
  expect(isInstalled(locked, { packages: {} })).toBe(false);
});
