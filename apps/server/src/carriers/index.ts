import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { listCarriers, saveCarrier } from './carriers';
import { carrierChecks } from './checks';
import { acceptStated, correctMobile, listClaims } from './claims';
import { listEntries, reverseEntry, settleWithCarrier } from './ledger';
import { listServices, saveService } from './services';
import { createSubscriber } from './subscribers';

export { readCarrier } from './carriers';
export { carrierEffect, carrierTender } from './selling';
export {
  lockStatements,
  matchRows,
  recordParts,
  withdrawStatement,
  type StatementRow,
} from './statements';
export { subscriberBelongings } from './subscribers';

export const carriersArea: Area = {
  handlers: [
    handle(api.listCarriers, listCarriers),
    handle(api.saveCarrier, saveCarrier),
    handle(api.listCarrierServices, listServices),
    handle(api.saveCarrierService, saveService),
    handle(api.createSubscriber, createSubscriber),
    handle(api.listCarrierClaims, listClaims),
    handle(api.correctClaimMobile, correctMobile),
    handle(api.acceptStatedAmounts, acceptStated),
    handle(api.listCarrierEntries, listEntries),
    handle(api.settleWithCarrier, settleWithCarrier),
    handle(api.reverseCarrierEntry, reverseEntry),
  ],
  checks: carrierChecks,
  constraints: { carrier_name: 'name_taken' },
};
