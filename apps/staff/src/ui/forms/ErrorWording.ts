import { t } from '@lingui/core/macro';
import { createContext } from 'react';

/** How forms word a failed save. The shell provides it, since `ui` knows nothing of the API. */
export const ErrorWording = createContext((error: unknown): string =>
  error instanceof Error ? error.message : t`Not saved. Please try again`,
);
