import * as z from 'zod';

/** A typed address. A bare IP address means a server in the shop, on plain http. */
export const ServerAddress = z
  .string()
  .overwrite((typed) => {
    const address = typed.normalize('NFKC').replaceAll('。', '.').trim().replace(/\/+$/, '');
    if (/^https?:\/\//i.test(address) || address === '') return address;
    return `${/^[\d.]+(:\d+)?$/.test(address) ? 'http' : 'https'}://${address}`;
  })
  .regex(/^https?:\/\/[^\s/?#@]+$/i);

/** What the QR code in Settings holds. A phone's browser opens it, and the app can scan it. */
export const signInLink = (serverUrl: string, companyCode: string) =>
  `${serverUrl}/sign-in?company=${companyCode}`;

export function readSignInLink(link: string) {
  const [, serverUrl, companyCode] =
    /^(https?:\/\/[^\s/?#@]+)\/sign-in\?company=(\w+)$/i.exec(link) ?? [];
  return serverUrl && companyCode ? { serverUrl, companyCode } : null;
}
