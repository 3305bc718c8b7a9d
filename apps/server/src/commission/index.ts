import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import {
  createCommissionRule,
  deleteCommissionRule,
  endCommissionRule,
  listCommissionRules,
} from './rules';
import { closeCommissionMonth, listCommissionLines, listEarners } from './statements';

export const commissionArea: Area = {
  handlers: [
    handle(api.listCommissionRules, listCommissionRules),
    handle(api.createCommissionRule, createCommissionRule),
    handle(api.endCommissionRule, endCommissionRule),
    handle(api.deleteCommissionRule, deleteCommissionRule),
    handle(api.listEarners, listEarners),
    handle(api.listCommissionLines, listCommissionLines),
    handle(api.closeCommissionMonth, closeCommissionMonth),
  ],
};
