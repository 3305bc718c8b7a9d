// After Expo's export: the service worker that lets the app start offline, and compressed copies.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

const DIST = 'dist';

await generateSW({
  globDirectory: DIST,
  globPatterns: ['**/*.{html,js,css,wasm,svg,png,webmanifest}'],
  // Expo files a library's assets under the library's own path.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  swDest: join(DIST, 'sw.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|mall|invoice)\//],
  clientsClaim: true,
});

for (const name of await readdir(DIST, { recursive: true })) {
  const file = join(DIST, name);
  if (/\.(js|css|wasm)$/.test(name))
    await writeFile(`${file}.gz`, gzipSync(await readFile(file), { level: 9 }));
}
