import { build as bundle, type Metafile } from 'esbuild';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import rootPackage from '../../package.json';
import { ROOT } from '../root';
import { capture, secondsSince, withHeartbeat } from '../shell';
import { buildIfChanged } from './cache';
import { noticesFor } from './notices';

export const SERVER_PROGRAM = 'apps/server/dist/main.js';

const SHARED_INPUTS = ['package-lock.json', 'tsconfig.base.json', 'packages/core'];

const BANNER = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** Every library is bundled, at its locked version, but those with native code. */
export async function buildServer(): Promise<void> {
  const outDir = 'apps/server/dist';
  await buildIfChanged(ROOT, {
    inputs: [
      ...SHARED_INPUTS,
      'scripts/build',
      'apps/server',
      'apps/mall/src',
      'packages/stand-ins',
    ],
    outDir,
    async run() {
      const { metafile } = await bundle({
        absWorkingDir: ROOT,
        entryPoints: ['apps/server/src/cli/main.ts'],
        outdir: outDir,
        bundle: true,
        splitting: true,
        sourcemap: true,
        sourcesContent: false,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        // The job queue can read a configuration file written in TypeScript, and is given none.
        external: [...Object.keys(rootPackage.dependencies), 'typescript'],
        banner: { js: BANNER },
        metafile: true,
      });
      refuseLazyCommonJs(metafile);
      const notices = noticesFor(Object.keys(metafile.inputs));
      writeFileSync(join(ROOT, outDir, 'THIRD-PARTY-NOTICES.txt'), notices);
    },
  });
}

/** Bundled, such a library keeps only its default export, which tests of the source cannot see. */
function refuseLazyCommonJs({ inputs, outputs }: Metafile): void {
  for (const { entryPoint = '' } of Object.values(outputs)) {
    if (inputs[entryPoint]?.format === 'cjs')
      throw new Error(`${entryPoint} is CommonJS. Import it statically, not with import().`);
  }
}

export async function buildWebApp(): Promise<void> {
  await buildIfChanged(ROOT, {
    inputs: [...SHARED_INPUTS, 'apps/staff'],
    outDir: 'apps/staff/dist',
    async run() {
      console.error('Building the app (a minute or two the first time)…');
      const start = performance.now();
      const { passed, output } = await withHeartbeat(
        () => console.error(`  still building, ${secondsSince(start)}`),
        () => capture('npm run build:web -w apps/staff'),
      );
      if (!passed) throw new Error(`The app did not build:\n${output}`);
      console.error(`Built the app in ${secondsSince(start)}.`);
    },
  });
}
