import type { Device } from '@phone-retail/core';
import type { Host } from '../host';

/** This device as one company knows it. It outlives every sign-out, so that the queue can be sent. */
export interface Registration extends Device {
  serverUrl: string;
}

const keyOf = (companyCode: string) => `device.${companyCode.replace(/\W/g, '')}`;

export const readRegistration = (host: Host, companyCode: string) =>
  host.secrets.get<Registration>(keyOf(companyCode));

export const keepRegistration = (host: Host, companyCode: string, registration: Registration) =>
  host.secrets.set(keyOf(companyCode), registration);

/** "K7M2-0042": the prefix is this device's alone, and two tabs cannot take the same count. */
export async function nextReceiptNumber(host: Host, companyCode: string): Promise<string> {
  const registration = await readRegistration(host, companyCode);
  if (!registration) throw new Error('This device has not signed in to the company');

  // Reinstalling on iOS empties the storage but keeps the secrets, and with them the prefix.
  const copyKey = `receipt-count.${registration.receiptPrefix}`;
  const copy = (await host.secrets.get<number>(copyKey)) ?? 0;
  const key = `receipt-count/${registration.receiptPrefix}`;
  let count = 0;
  await host.storage.update<number>(key, (last = copy) => {
    count = last + 1;
    return [{ put: key, value: count }];
  });
  await host.secrets.set(copyKey, count);
  return `${registration.receiptPrefix}-${String(count).padStart(4, '0')}`;
}
