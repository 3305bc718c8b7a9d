import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../testing/launcher';
import { buildIfChanged } from './cache';

function project() {
  const root = scratchFolder();
  const path = (file: string) => join(root, 'app', file);
  mkdirSync(path(''));
  writeFileSync(path('main.ts'), 'one');
  const succeed = async () => mkdirSync(path('dist'));
  const build = (run = succeed) =>
    buildIfChanged(root, { inputs: ['app'], outDir: 'app/dist', run });
  return { path, build };
}

test('builds again only when a source changes its content or name', async () => {
  const { path, build } = project();
  expect(await build()).toBe(true);

  writeFileSync(path('main.ts'), 'one');
  writeFileSync(path('main.test.ts'), 'a test');
  expect(await build()).toBe(false);

  writeFileSync(path('main.ts'), 'two');
  expect(await build()).toBe(true);

  renameSync(path('main.ts'), path('index.ts'));
  expect(await build()).toBe(true);
});

test('a failed build is not remembered as done', async () => {
  const { build } = project();
  await expect(build(() => Promise.reject(new Error('broken')))).rejects.toThrow('broken');
  expect(await build()).toBe(true);
});
