import { api } from '@phone-retail/core';
import { photoFromUpload } from '../catalog';
import { handle, handlePrepared, type Area } from '../platform';
import { fileBatch, getBatch, listBatches, listFiledClaims } from './batches';
import { subsidyChecks } from './checks';
import { addPhoto, exportPhotos, getPhoto, removePhoto } from './evidence';
import { getClaim, listClaims, tallyClaims } from './reading';
import { listSchemes, saveScheme } from './schemes';
import { stepClaims } from './steps';
import { correctVoucher, enterVoucher, forgetUnspentVouchers, getVoucher } from './vouchers';

export { subsidyTender } from './tender';

export const subsidiesArea: Area = {
  handlers: [
    handle(api.listSubsidySchemes, listSchemes),
    handle(api.saveSubsidyScheme, saveScheme),
    handle(api.enterSubsidyVoucher, enterVoucher),
    handle(api.getSubsidyVoucher, getVoucher),
    handle(api.correctSubsidyVoucher, correctVoucher),
    handle(api.listSubsidyClaims, listClaims),
    handle(api.tallySubsidyClaims, tallyClaims),
    handle(api.getSubsidyClaim, getClaim),
    handle(api.stepSubsidyClaims, stepClaims),
    handlePrepared(api.addSubsidyPhoto, (_, { image }) => photoFromUpload(image), addPhoto),
    handle(api.getSubsidyPhoto, getPhoto),
    handle(api.removeSubsidyPhoto, removePhoto),
    handle(api.exportSubsidyPhotos, exportPhotos),
    handle(api.fileSubsidyBatch, fileBatch),
    handle(api.listSubsidyBatches, listBatches),
    handle(api.getSubsidyBatch, getBatch),
    handle(api.listFiledClaims, listFiledClaims),
  ],
  chores: [forgetUnspentVouchers],
  checks: subsidyChecks,
  constraints: { subsidy_line: 'subsidy_line_taken', subsidy_voucher: 'subsidy_voucher_used' },
};
