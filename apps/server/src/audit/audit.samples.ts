import type { Samples } from '../testing/samples';

export default {
  listAudit: () => ({ from: '2020-01-01', to: '2099-01-01', action: 'createProduct' }),
  createDownload: () => ({}),
} satisfies Samples;
