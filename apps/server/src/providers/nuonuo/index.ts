export { fetchNuonuoToken, NUONUO_ENDPOINT, type NuonuoEndpoint, type NuonuoKeys } from './client';
