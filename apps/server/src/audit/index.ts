import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { createDownload, serveDownloads } from './download';
import { listAudit } from './log';

export const auditArea: Area = {
  handlers: [handle(api.listAudit, listAudit), handle(api.createDownload, createDownload)],
  webhooks: serveDownloads,
};
