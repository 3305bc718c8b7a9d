import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { getAdjustment, listAdjustments } from './adjustments';
import { adjustmentChecks } from './checks';
import { cancelAdjustment, createAdjustment } from './requesting';

export { adjustmentApproval } from './requesting';

export const adjustmentsArea: Area = {
  handlers: [
    handle(api.createAdjustment, createAdjustment),
    handle(api.listAdjustments, listAdjustments),
    handle(api.getAdjustment, getAdjustment),
    handle(api.cancelAdjustment, cancelAdjustment),
  ],
  checks: adjustmentChecks,
};
