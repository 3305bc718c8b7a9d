import type { InputOf, Route } from '@phone-retail/core';
import { useApi } from '@/data';
import { useIsScreenFocused } from '@/ui';

/** Home stays mounted behind the till, where its figures must not be fetched again at every sale. */
export const useHomeApi = <R extends Route>(route: R, input: InputOf<R> | null) =>
  useApi(route, input, { paused: !useIsScreenFocused() });
