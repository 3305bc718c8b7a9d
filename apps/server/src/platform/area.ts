import type { CollectionName, Permission, ProblemCode, RecordOf } from '@phone-retail/core';
import type { FastifyInstance } from 'fastify';
import type { Handler } from './http/handlers';
import type { Chore, Job } from './jobs';
import type { Services } from './services';
import type { Work } from './work';

/** Either the records with these ids, or the next page in order of id. */
export type RecordSelection = { ids: string[] } | { after: string; limit: number };

/** How the feed reads one of the collections that devices cache. */
export interface Collection<Name extends CollectionName = CollectionName> {
  name: Name;
  permission?: Permission;
  /** A record asked for by id and not returned is removed from the device. */
  read(work: Work, storeId: string, selection: RecordSelection): Promise<RecordOf<Name>[]>;
}

/** Recomputes something from the ledgers, and describes each difference in a line. */
export type BookCheck = (work: Work) => Promise<string[]>;

/** All that an area gives to the server. */
export interface Area {
  handlers: Handler[];
  collections?: Collection[];
  jobs?: Job<never>[];
  chores?: Chore[];
  checks?: BookCheck[];
  /** The problem that a breach of each of the area's unique constraints means. */
  constraints?: Record<string, ProblemCode>;
  /** Addresses that speak someone else's protocol, such as a provider's notifications. */
  webhooks?: (app: FastifyInstance, services: Services) => void | Promise<void>;
}
