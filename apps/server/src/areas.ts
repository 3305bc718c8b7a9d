import { accountsArea } from './accounts';
import type { Area } from './platform';

/** Every area, from the bottom up. Here the lower ones are handed what they need from the higher. */
export const areas: Area[] = [accountsArea];
