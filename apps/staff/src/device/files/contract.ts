export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export interface PickOptions {
  /** A larger file is refused with the problem `too_large`, before it is read. */
  maxBytes?: number;
}
