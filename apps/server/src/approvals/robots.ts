import {
  DONE,
  formatMoney,
  readWebhook,
  type Api,
  type Approval,
  type ParsedInputOf,
} from '@phone-retail/core';
import {
  anyOf,
  FollowUp,
  found,
  newId,
  requireStoreOrAll,
  runWork,
  type Command,
  type Job,
  type Work,
} from '../platform';
import { tellRobot, type RobotKeys } from '../providers';

const STATUS_NAMES = {
  pending: '待审批',
  approved: '已同意',
  rejected: '已驳回',
  withdrawn: '已撤回',
};
const STOCK_NAMES = {
  transfer: '调拨',
  transfer_loss: '在途报损',
  stocktake: '盘点',
  adjustment: '库存调整',
};

/** A group has more readers than the approvers, so it is told no cost and no margin. */
function summaryOf({ detail }: Approval): string {
  if (detail.type === 'discount') return `优惠 ${formatMoney(detail.discount)}（${detail.number}）`;
  if (detail.type === 'deposit_refund')
    return `退订金 ${formatMoney(detail.amount)}（${detail.number}）`;
  if (detail.type === 'trade_in') return `旧机回收（${detail.number}）`;
  if (detail.type === 'credit') return `超额挂账（${detail.number}）`;
  if (detail.type !== 'refund') return `${STOCK_NAMES[detail.type]}（${detail.number}）`;
  return `${detail.replacement ? '换货' : '退款'} ${formatMoney(detail.amount)}（${detail.orderNumber}）`;
}

async function noticeOf({ db }: Work, approval: Approval): Promise<string> {
  const nameIn = async (table: 'stores' | 'users', id: string) =>
    (await db.from(table).select('name').where('id', '=', id).executeTakeFirstOrThrow()).name;
  const asked = `${await nameIn('stores', approval.storeId)} ${await nameIn('users', approval.requesterId)} 申请${summaryOf(approval)}`;
  const decided = approval.approverId
    ? `，审批人 ${await nameIn('users', approval.approverId)}`
    : '';
  // 企业微信 would read <@id> in a name as a mention.
  return `【${STATUS_NAMES[approval.status]}】${asked}${decided}`.replaceAll('<', '＜');
}

const robotsOf = ({ db }: Work, storeIds: readonly string[]) =>
  db
    .from('robots')
    .selectAll()
    .where((eb) => eb('storeId', 'is', null).or('storeId', '=', anyOf(storeIds)));

const keysOf = ({ services, companyId }: Work, { keys }: { keys: Buffer }) =>
  services.vault.open(companyId, keys) as RobotKeys;

/** Best effort, and never tried again: the inbox has the request anyway. */
export const announceJob: Job<Pick<Approval, 'id' | 'status'>> = {
  name: 'announce_approval',
  async run(services, companyId, { id, status }) {
    const { robots, notice } = await runWork(services, companyId, async (work) => {
      const approval = await work.db
        .from('approvals')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      // A request that was decided or withdrawn before its turn came calls nobody to the inbox.
      const isNews = approval.status === status;
      const rows = isNews ? await robotsOf(work, [approval.storeId]).execute() : [];
      return {
        robots: rows.map((row) => keysOf(work, row)),
        notice: rows.length > 0 ? await noticeOf(work, approval) : '',
      };
    });
    for (const robot of robots) {
      if (!(await tellRobot(services.settings.robotUrls, robot, notice)))
        services.log.warn({ companyId, kind: robot.kind }, 'a robot did not take a notice');
    }
  },
};

async function loadOwnRobot(command: Command, id: string) {
  const robot = found(
    await command.db.from('robots').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  requireStoreOrAll(command, robot.storeId);
  return robot;
}

export const listRobots = async (command: Command) => ({
  items: await robotsOf(command, command.stores.covering()).orderBy('id').execute(),
  nextCursor: null,
});

export function addRobot(
  command: Command,
  { storeId = null, webhook, signingSecret }: ParsedInputOf<Api['addRobot']>,
) {
  requireStoreOrAll(command, storeId);
  const keys = { ...found(readWebhook(webhook)), signingSecret };
  const robot = { id: newId(), kind: keys.kind, storeId };
  command.db.insert('robots', [
    { ...robot, keys: command.services.vault.seal(command.companyId, keys) },
  ]);
  command.changed('robots', robot.id);
  return robot;
}

export async function testRobot(command: Command, { robotId }: { robotId: string }) {
  const keys = keysOf(command, await loadOwnRobot(command, robotId));
  const { robotUrls } = command.services.settings;
  return new FollowUp({ works: false }, async () => ({
    works: await tellRobot(robotUrls, keys, '【测试】审批通知已接通。'),
  }));
}

export async function removeRobot(command: Command, { robotId }: { robotId: string }) {
  await loadOwnRobot(command, robotId);
  command.db.send(command.db.remove('robots').where('id', '=', robotId));
  command.changed('robots', robotId);
  return DONE;
}
