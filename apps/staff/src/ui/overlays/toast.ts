import type { Action } from '../feedback/Banner';
import { library } from './toaster';

const GLANCE_MS = 2000;
const READING_MS = 5000;

const show = (kind: 'success' | 'error' | 'info') => (message: string, action?: Action) => {
  library[kind](message, {
    // The same news twice shows once.
    id: message,
    duration: kind === 'success' && !action ? GLANCE_MS : READING_MS,
    action: action && { label: action.label, onClick: () => action.onPress() },
  });
};

/** Passing news. What must be read or acted on belongs in a Banner. */
export const toast = {
  success: show('success'),
  error: show('error'),
  info: show('info'),
  dismiss: () => void library.dismiss(),
};
