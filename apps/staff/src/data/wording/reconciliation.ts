import { msg } from '@lingui/core/macro';
import type { RECONCILIATION_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const reconciliationWording: Wording<typeof RECONCILIATION_PROBLEMS> = {
  bill_unrecognised: msg`This is not a WeChat Pay or Alipay trade bill. Choose the CSV or zip file as it was downloaded, not an Excel workbook.`,
  bill_too_large: msg`The bill is too large. Download fewer days at a time.`,
  bill_incomplete: msg`The bill is damaged, or its lines do not add up to its own count. Download it again.`,
  bill_partial: msg`This bill holds only payments or only refunds. Download the bill of all trades.`,
  bill_empty: msg`This bill has no trades in it.`,
  bill_column_missing: msg`A column is missing from the bill. Upload the file as it was downloaded.`,
  bill_cell_unreadable: msg`A value in the bill cannot be read. Upload the file as it was downloaded.`,
  bill_numbers_rounded: msg`Excel has rounded the long numbers in this file. Upload the file as it was downloaded.`,
  bill_of_another_merchant: msg`This bill is not of a merchant account that is set up here. Check which account it came from.`,
  bill_day_not_over: msg`The bill includes today, which is not over. Download it up to yesterday.`,
  difference_settled: msg`Someone has already explained this difference.`,
};
