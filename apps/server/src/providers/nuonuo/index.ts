export {
  fetchNuonuoToken,
  NUONUO_ENDPOINT,
  type NuonuoEndpoint,
  type NuonuoKeys,
  type TokenOutcome,
} from './client';
export type { InvoiceDocument } from './documents';
export { createNuonuoGateway, type NuonuoGateway } from './gateway';
export type { InvoiceOutcome } from './outcomes';
