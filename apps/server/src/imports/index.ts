import { api } from '@phone-retail/core';
import { handle, handlePrepared, handleReading, type Area } from '../platform';
import {
  createImport,
  discardImport,
  forgetOldDrafts,
  getImport,
  layOutImport,
  listImports,
  readUpload,
} from './drafts';
import { exportList } from './exports/export';
import { importJob, reverseImport, startImport } from './running';
import { getTemplate } from './template';

export { writeXlsx } from './files';

export { exportTitleOf } from './exports/export';

export const importsArea: Area = {
  handlers: [
    handle(api.getImportTemplate, getTemplate),
    handlePrepared(api.createImport, readUpload, createImport),
    handle(api.listImports, listImports),
    handle(api.getImport, getImport),
    handle(api.layOutImport, layOutImport),
    handle(api.startImport, startImport),
    handle(api.discardImport, discardImport),
    handle(api.reverseImport, reverseImport),
    handleReading(api.exportList, exportList),
  ],
  jobs: [importJob],
  chores: [forgetOldDrafts],
};
