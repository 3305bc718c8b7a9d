// @ts-check
// npm runs this before it packs, which it also does to install from a git URL.
import { execSync } from 'node:child_process';

const isInTemporaryClone = '_PACOTE_NO_PREPARE_' in process.env;

// npm would link the global package to that clone, and then delete the clone.
if (isInTemporaryClone && process.env.npm_config_global === 'true') {
  console.error(
    'npm cannot build a global package straight from git. Leave out --global, or run\n' +
      '  npm install --global "./$(npm pack --silent <git URL>)"',
  );
  process.exit(1);
}

execSync('npm run build', { stdio: ['ignore', process.stderr, process.stderr] });
