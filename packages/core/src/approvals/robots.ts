import * as z from 'zod';
import { Done, Id, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';

export const RobotKind = z.enum(['wecom', 'dingtalk']);
export type RobotKind = z.output<typeof RobotKind>;

/** A group chat's robot, which is told of requests and decisions. */
export const Robot = z.object({
  id: Id,
  kind: RobotKind,
  /** Null for every store. */ storeId: Id.nullable(),
});
export type Robot = z.output<typeof Robot>;

const WEBHOOKS: Record<RobotKind, RegExp> = {
  wecom: /^https:\/\/qyapi\.weixin\.qq\.com\/cgi-bin\/webhook\/send\?key=([\w-]+)$/,
  dingtalk: /^https:\/\/oapi\.dingtalk\.com\/robot\/send\?access_token=([\w-]+)$/,
};

/** Only the key is taken from a pasted address. The server never calls a host that a user has typed. */
export function readWebhook(address: string): { kind: RobotKind; key: string } | undefined {
  return RobotKind.options.flatMap((kind) => {
    const key = WEBHOOKS[kind].exec(address)?.[1];
    return key ? { kind, key } : [];
  })[0];
}

export const robotRoutes = {
  listRobots: route({
    method: 'GET',
    path: '/api/robots',
    summary: 'The group robots that hear of approvals',
    access: 'stores.manage',
    scope: 'own-stores',
    reply: pageOf(Robot),
    topics: ['robots'],
  }),
  addRobot: route({
    method: 'POST',
    path: '/api/robots',
    summary: 'Add a 企业微信 or 钉钉 robot by its webhook address',
    access: 'stores.manage',
    scope: 'own-stores',
    input: z.object({
      storeId: Id.nullish(),
      webhook: secret(requiredText(300).refine(readWebhook)),
      /** 钉钉's signing secret. */
      signingSecret: secret(text(100).optional()),
    }),
    reply: Robot,
  }),
  testRobot: route({
    method: 'POST',
    path: '/api/robots/{robotId}/test',
    summary: 'Send a trial message',
    access: 'stores.manage',
    scope: 'own-stores',
    reply: z.object({ works: z.boolean() }),
  }),
  removeRobot: route({
    method: 'DELETE',
    path: '/api/robots/{robotId}',
    summary: 'Tell a robot no more',
    access: 'stores.manage',
    scope: 'own-stores',
    reply: Done,
  }),
};
