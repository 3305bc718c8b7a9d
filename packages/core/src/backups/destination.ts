import * as z from 'zod';
import { requiredText, text } from '../api/fields';
import { secret } from '../api/visibility';

export const FolderAddress = z.object({
  kind: z.literal('folder'),
  /** A full path on the server's machine. */
  path: requiredText(500).regex(/^(\/|[A-Za-z]:[\\/]|\\\\)/),
});
export type FolderAddress = z.output<typeof FolderAddress>;

export const BucketAddress = z.object({
  kind: z.literal('bucket'),
  /** The service's address, without the bucket's name. */
  endpoint: requiredText(200).regex(/^https?:\/\/[a-z\d]([a-z\d.-]*[a-z\d])?(:\d{1,5})?\/?$/i),
  bucket: requiredText(63).regex(/^[a-z\d][a-z\d.-]+[a-z\d]$/),
  /** A folder within the bucket. */
  prefix: text(200)
    .regex(/^[\w/-]*$/)
    .default(''),
  /** Left empty, the service is asked. */
  region: text(40)
    .regex(/^[\w-]*$/)
    .default(''),
  /** Names the bucket in the path rather than in the host name. */
  pathStyle: z.boolean().default(false),
  accessKey: secret(requiredText(200)),
  secretKey: secret(requiredText(200)),
});
export type BucketAddress = z.output<typeof BucketAddress>;

/** Somewhere to keep copies: a folder, or a bucket that speaks S3. */
export const DestinationAddress = z.discriminatedUnion('kind', [FolderAddress, BucketAddress]);
export type DestinationAddress = z.output<typeof DestinationAddress>;
