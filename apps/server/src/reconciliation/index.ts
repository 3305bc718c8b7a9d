import { api, DONE } from '@phone-retail/core';
import { sql } from 'kysely';
import { handle, handlePrepared, noRows, type Area } from '../platform';
import { readBillFile } from '../providers';
import { fetchBillNow, getBill, listBills, listDifferences, settleDifference } from './bills';
import { collectAfter, collectJob, startCollecting } from './collecting';
import { storeUpload } from './uploading';

const totalsMatchLines = noRows(
  "A bill's totals differ from its lines",
  sql`
    select provider, merchant_id, day
    from bills, lateral (
      select count(*) as lines,
        coalesce(sum(greatest(amount, 0)), 0) as paid_in,
        coalesce(sum(greatest(-amount, 0)), 0) as paid_out,
        coalesce(sum(fee), 0) as fee,
        coalesce(sum(discount), 0) as discount
      from bill_lines where bill_id = bills.id
    ) sums
    where (line_count, gross, refunds, fees, discounts) <> (lines, paid_in, paid_out, fee, discount)`,
);

export const reconciliationArea: Area = {
  handlers: [
    handle(api.listBills, listBills),
    handle(api.getBill, getBill),
    handlePrepared(
      api.uploadBill,
      (_caller, { file }) => readBillFile(Buffer.from(file, 'base64')),
      (command, _input, file) => storeUpload(command, file),
    ),
    handle(api.collectBills, (command) => {
      collectAfter(command, 0);
      return DONE;
    }),
    handle(api.fetchBill, fetchBillNow),
    handle(api.listBillDifferences, listDifferences),
    handle(api.settleBillDifference, settleDifference),
  ],
  jobs: [collectJob],
  chores: [startCollecting],
  recoveries: [startCollecting],
  checks: [totalsMatchLines],
};
