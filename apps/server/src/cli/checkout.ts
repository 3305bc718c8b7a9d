import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Found by package name, since this file runs both from the source and from the bundle.
const staffApp = dirname(
  createRequire(import.meta.url).resolve('@phone-retail/staff/package.json'),
);

export const WEB_ROOT = join(staffApp, 'dist');
export const DEFAULT_DATA_DIR = join(staffApp, '..', '..', '.data');
