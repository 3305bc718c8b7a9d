import { api, type Deal } from '@phone-retail/core';
import { useApi } from '@/data';

export const useDeals = (): readonly Deal[] => useApi(api.getDeals, {}).data?.on ?? [];

export const useDealOn = (deal: Deal): boolean => useDeals().includes(deal);
