import type { Peers, Secrets, Storage } from '@/device/storage/contract';

/** All that the data layer needs of the device, so that it also runs in Node. */
export interface Host {
  storage: Storage;
  secrets: Secrets;
  peers: Peers;
  fetch: (url: string, request: RequestInit) => Promise<Response>;
  WebSocket: unknown;
  /** The device's clock, which may be wrong. */
  now: () => number;
  newId: () => string;
  deviceName: string;
  /** Set in a browser, whose server is the one that served the page. */
  serverUrl: string | null;
  /** Tests speed up every wait by this factor. */
  pace?: number;
}
