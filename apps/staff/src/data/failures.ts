/** Why a server that answers cannot serve. The till then works as if offline. */
export type Outage = 'unavailable' | 'disk_full';

/** No answer came. The request may or may not have been carried out. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  /** `sent` is false when the request is known never to have left the device. */
  constructor(
    readonly sent = true,
    readonly outage?: Outage,
  ) {
    super('The server did not answer');
  }
}

/** The device's own disk refused a write. */
export class StorageFailure extends Error {
  override readonly name = 'StorageFailure';
}
