import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This runs from the source, from the bundle, and from an installed package of the same layout.
const here = import.meta.url;
const root = fileURLToPath(here.slice(0, here.lastIndexOf('/apps/server/') + 1));
const isCheckout = existsSync(join(root, 'apps', 'server', 'src'));

export const WEB_ROOT = join(root, 'apps', 'staff', 'dist');

/** Never inside an installed package, which an upgrade replaces whole. */
export const DEFAULT_DATA_DIR = isCheckout
  ? join(root, '.data')
  : join(homedir(), '.local', 'share', 'phone-retail', 'data');
