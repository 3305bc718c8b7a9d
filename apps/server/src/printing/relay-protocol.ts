import { PrintStatus, SECOND } from '@phone-retail/core';
import * as z from 'zod';
import { PrintJob } from './direct';

export const RELAY_PATH = '/api/print-relay/socket';
export const PING_EVERY = 10 * SECOND;
/** The close code that tells a relay not to come back. */
export const NOT_PAIRED = 4001;

export const JobMessage = PrintJob.extend({ id: z.int() });

/** A relay answers each job twice: `taken` at once, then how it went. */
export const ReportMessage = z.object({
  id: z.int(),
  status: z.enum([...PrintStatus.options, 'taken']),
});
export type ReportMessage = z.output<typeof ReportMessage>;
