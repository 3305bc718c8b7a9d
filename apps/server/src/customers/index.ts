import { api } from '@phone-retail/core';
import { sql } from 'kysely';
import { handle, handleDevice, noRows, type Area } from '../platform';
import {
  createCustomer,
  eraseCustomer,
  mergeCustomer,
  updateCustomer,
  uploadCustomer,
  type CustomerBelongings,
} from './editing';
import { countCustomers, customerCollection, getCustomer, listCustomers } from './lookups';
import { adjustPoints, getPointsRule, listPoints, savePointsRule } from './points';
import { assignTag, createTag, deleteTag, listTags, updateTag } from './tags';

export { hashPhone, opened } from './details';
export { mergeInto, type CustomerBelongings } from './editing';
export { listedCustomers, matching } from './lookups';
export { getPointsRule, postPoints, settlePoints } from './points';
export {
  addCustomers,
  changeCustomer,
  findCustomer,
  lockCustomer,
  lockListedCustomer,
  noteVisit,
  ownerOfPhone,
} from './records';
export { inAudience } from './rules';
export type { CustomerRow } from './tables';

const pointsMatchLedger = noRows(
  "A customer's points differ from their ledger",
  sql`
    select id, sum(points) as points_over
    from (select id, points from customers union all select customer_id, -points from point_entries) entries
    group by id having sum(points) <> 0`,
);

export const customersArea = (belongings: readonly CustomerBelongings[]): Area => ({
  handlers: [
    handle(api.listCustomers, listCustomers),
    handle(api.getCustomer, getCustomer),
    handle(api.countCustomers, countCustomers),
    handle(api.createCustomer, createCustomer),
    handle(api.updateCustomer, updateCustomer),
    handle(api.exportCustomers, listCustomers),
    handleDevice(api.uploadCustomer, uploadCustomer),
    handle(api.mergeCustomer, (command, input) => mergeCustomer(command, belongings, input)),
    handle(api.eraseCustomer, (command, input) => eraseCustomer(command, belongings, input)),
    handle(api.listPoints, listPoints),
    handle(api.adjustPoints, adjustPoints),
    handle(api.getPointsRule, getPointsRule),
    handle(api.savePointsRule, savePointsRule),
    handle(api.listTags, listTags),
    handle(api.createTag, createTag),
    handle(api.updateTag, updateTag),
    handle(api.deleteTag, deleteTag),
    handle(api.assignTag, assignTag),
  ],
  collections: [customerCollection],
  checks: [pointsMatchLedger],
  constraints: { customer_phone: 'customer_phone_taken', tag_name: 'name_taken' },
});
