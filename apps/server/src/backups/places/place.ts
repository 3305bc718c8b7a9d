import type { Readable } from 'node:stream';

/** A folder or a bucket, as a flat list of files. */
export interface Place {
  /** Creates a folder that is missing. A bucket must be made by its owner. */
  prepare(): Promise<unknown>;
  list(): Promise<string[]>;
  read(name: string): Promise<Readable>;
  /** The file appears under its name whole or not at all. */
  write(name: string, sourceFile: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** How many more bytes it can take. */
  room(): Promise<number>;
  isOffMachine(): Promise<boolean>;
}
