import { msg } from '@lingui/core/macro';
import type { IMPORT_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const importWording: Wording<typeof IMPORT_PROBLEMS> = {
  import_too_large: msg`This file is too large: the limit is 20 MB, 200,000 rows and 256 columns. Split it, or delete the sheets and columns that are not needed.`,
  import_old_excel: msg`This is an old .xls file, or it has a password. Open it in Excel or WPS, choose Save As, and save it as .xlsx without a password.`,
  import_unreadable: msg`This is no .xlsx or CSV file, or it is damaged. Open it in Excel or WPS and save it as .xlsx.`,
  import_open_quote: msg`A quotation mark in this row is never closed. Correct it, or save the file as .xlsx.`,
  import_empty: msg`There are no rows in this file. Fill it in, and choose it again.`,
  import_has_errors: msg`Some rows or columns are wrong. Correct them first.`,
  import_closed: msg`This import has been started already.`,
  import_not_reversible: msg`Only a finished import can be reversed.`,
  export_too_large: msg`This list has over 500,000 rows. Narrow it down, for example to one store.`,
};
