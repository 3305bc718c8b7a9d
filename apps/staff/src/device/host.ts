import { getRandomBytes } from 'expo-crypto';
import { AppState, Platform } from 'react-native';

export const deviceName = Platform.OS === 'ios' ? 'iPhone / iPad' : 'Android';

/** Null: on a phone the user says where the server is. */
export const ownServerUrl: string | null = null;

export const randomBytes = (count: number): Uint8Array => getRandomBytes(count);

/** Calls back when the app may have missed something: it is back in front, or back on a network. */
export function onWake(wake: () => void): void {
  AppState.addEventListener('change', (state) => state === 'active' && wake());
}

/** Whether the app can start with no network. A phone's always can. */
export const startsOffline = true as boolean;

export function installForOffline(_onUpdate: (apply: () => void) => void): void {
  // An installed app has all its files already.
}
