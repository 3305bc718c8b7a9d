import { build as bundle } from 'esbuild';
import serverPackage from '../../apps/server/package.json';
import { ROOT } from '../root';
import { capture, secondsSince, withHeartbeat } from '../shell';
import { buildIfChanged } from './cache';

export const SERVER_PROGRAM = 'apps/server/dist/main.js';

const SHARED_INPUTS = ['package-lock.json', 'tsconfig.base.json', 'packages/core'];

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
      await bundle({
        absWorkingDir: ROOT,
        entryPoints: ['apps/server/src/cli/main.ts'],
        outdir: outDir,
        bundle: true,
        splitting: true,
        sourcemap: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        // What only a workspace package depends on is bundled with it: from the server's folder
        // the same name could resolve to another version. Some of that is CommonJS.
        external: Object.keys(serverPackage.dependencies).filter(
          (name) => !name.startsWith('@phone-retail/'),
        ),
        banner: {
          js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
        },
      });
    },
  });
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
