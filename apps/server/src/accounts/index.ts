import type { Area, Gatekeeper, Services } from '../platform';

export const accountsArea: Area = { handlers: [] };

export function createGatekeeper(_services: Services): Gatekeeper {
  const refuse = () => {
    throw new Error('No accounts yet');
  };
  return {
    readAccessToken: refuse,
    loadActor: refuse,
    readDeviceCredential: refuse,
    loadDevice: refuse,
  };
}
