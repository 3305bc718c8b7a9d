import { api } from '@phone-retail/core';
import { handle, handleDevice, type Area } from '../platform';
import { stocktakeChecks } from './checks';
import { uploadCount } from './counting';
import { getStocktake, listCounts, listStocktakeLines, listStocktakes } from './reading';
import { cancelStocktake, openStocktake, reopenStocktake, submitStocktake } from './stocktakes';

export { allowForCorrectedReceipt, allowForLateSale } from './late-news';
export { stocktakeApproval } from './posting';

export const stocktakesArea: Area = {
  handlers: [
    handle(api.openStocktake, openStocktake),
    handle(api.listStocktakes, listStocktakes),
    handle(api.getStocktake, getStocktake),
    handle(api.listStocktakeLines, listStocktakeLines),
    handle(api.listCounts, listCounts),
    handleDevice(api.uploadCount, uploadCount),
    handle(api.submitStocktake, submitStocktake),
    handle(api.reopenStocktake, reopenStocktake),
    handle(api.cancelStocktake, cancelStocktake),
  ],
  checks: stocktakeChecks,
};
