import { v7 } from 'uuid';
import { deviceName, ownServerUrl, randomBytes } from '@/device/host';
import { peers, secrets, storage } from '@/device/storage';
import { Till } from './till';

export const newId = (): string => v7({ random: randomBytes(16) });

/** The app's one data layer. The shell starts it. */
export const till = new Till({
  storage,
  secrets,
  peers,
  fetch: (url, request) => fetch(url, request),
  WebSocket,
  now: Date.now,
  newId,
  deviceName,
  serverUrl: ownServerUrl,
});
