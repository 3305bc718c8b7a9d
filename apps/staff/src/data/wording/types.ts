import type { MessageDescriptor } from '@lingui/core';

/** A message for each of an area's problem codes. They are translated in that area's catalogue. */
export type Wording<Problems> = Record<keyof Problems, MessageDescriptor>;
