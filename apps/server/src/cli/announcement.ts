import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { Settings } from './settings';

const LOOPBACK = /^(localhost|127\..*|::1)$/;
const EVERY_ADDRESS = ['0.0.0.0', '::'];

/** What the console says once the server listens. */
export function announcement(
  settings: Settings,
  setupCode: string | null,
  notes: string[] = [],
): string {
  const { host, publicUrl, trustProxy, tls, dataDir } = settings;
  const everywhere = EVERY_ADDRESS.includes(host);
  const reachable = !LOOPBACK.test(host) || Boolean(publicUrl ?? trustProxy);

  const lines = [`Phone Retail is running at ${urlAt(everywhere ? '127.0.0.1' : host, settings)}`];
  if (publicUrl) lines.push(`Public address: ${publicUrl}`);
  if (everywhere) lines.push(...lanUrls(settings).map((url) => `On this network: ${url}`));
  if (!reachable) lines.push('Only this computer can open it. For phones, set HOST=0.0.0.0.');
  if (reachable && setupCode) {
    lines.push(`Set-up code, to create the company from another device: ${setupCode}`);
  }
  if (reachable && !tls && !publicUrl?.startsWith('https:')) {
    lines.push('Without https, passwords travel unencrypted: see docs/operations.md.');
  }
  lines.push(`Data is kept in ${dataDir}`, ...notes, 'Press Ctrl-C to stop.');
  return `\n${lines.map((line) => `  ${line}\n`).join('')}`;
}

/** Where other devices on the network reach the server. */
export function lanUrls(settings: Settings): string[] {
  const { host } = settings;
  if (LOOPBACK.test(host)) return [];
  if (!EVERY_ADDRESS.includes(host)) return [urlAt(host, settings)];
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => urlAt(address, settings));
}

function urlAt(address: string, { tls, port }: Settings): string {
  return `${tls ? 'https' : 'http'}://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}
