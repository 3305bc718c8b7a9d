import type { CollectionName, Permission, ProblemCode, RecordOf } from '@phone-retail/core';
import type { FastifyInstance } from 'fastify';
import type { BookCheck } from './book-check';
import type { RecordSelection } from './database/paging';
import type { Handler } from './http/handlers';
import type { Chore, Job } from './jobs';
import type { Services } from './services';
import type { Work } from './work';

/** How the feed reads one of the collections that devices cache. */
export interface Collection<Name extends CollectionName = CollectionName> {
  name: Name;
  permission?: Permission;
  /** A record asked for by id and not returned is removed from the device. */
  read(work: Work, storeId: string, selection: RecordSelection): Promise<RecordOf<Name>[]>;
}

/** All that an area gives to the server. */
export interface Area {
  handlers: Handler[];
  collections?: Collection[];
  jobs?: Job<never>[];
  /** Run for each company every night. */
  chores?: Chore[];
  /** Run for each company when the server starts, to pick up what a crash left unfinished. */
  recoveries?: Chore[];
  checks?: BookCheck[];
  /** The problem that a breach of each of the area's unique constraints means. */
  constraints?: Record<string, ProblemCode>;
  /** Addresses that speak someone else's protocol, such as a provider's notifications. */
  webhooks?: (app: FastifyInstance, services: Services) => void | Promise<void>;
}
