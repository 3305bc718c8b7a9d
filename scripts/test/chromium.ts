import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { aptInstall, findProgram, installWith } from '../../apps/server/src/host';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];
const PLACES_OFF_PATH = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The path of a Chromium that can draw Chinese, installed if need be. */
export async function provideChromium(): Promise<string> {
  const missing = [
    ...(findChromium() ? [] : ['chromium']),
    ...(hasChineseFont() ? [] : ['fonts-noto-cjk']),
  ];
  if (missing.length > 0) await installWith(aptInstall(missing), missing.join(' and '));

  const path = findChromium();
  if (!path) throw new Error('Browser tests need Chromium. Install it, or set CHROMIUM_PATH.');
  return path;
}

function findChromium(): string | undefined {
  return [process.env.CHROMIUM_PATH, ...PROGRAMS.map(findProgram), ...PLACES_OFF_PATH].find(
    (path) => path && existsSync(path),
  );
}

function hasChineseFont(): boolean {
  if (process.platform !== 'linux') return true;
  const fonts = spawnSync('fc-list', [':lang=zh-cn'], { encoding: 'utf8' });
  return fonts.status === 0 && fonts.stdout !== '';
}
