import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { RowFault, RowNote } from '@phone-retail/core';

/** Each says what is the matter with a row, and what to do about it. */
export const REMARKS: Record<RowFault | RowNote, MessageDescriptor> = {
  missing: msg`This cell must be filled in.`,
  too_long: msg`Too long. Shorten it.`,
  out_of_range: msg`Out of range: below zero, too large, or a day still to come.`,
  not_money: msg`Not an amount. Write it like 2999.00, with two decimals at most.`,
  not_whole: msg`Not a whole number.`,
  not_yes_or_no: msg`Write 是 or 否.`,
  not_date: msg`Not a date. Write it like 2026-11-03.`,
  not_phone: msg`Not a phone number. Correct it, or leave it empty.`,
  formula_error: msg`The formula in this cell has failed. Type the value in.`,
  garbled: msg`The text is garbled. Save the original as .xlsx, and choose that.`,
  extra_cells: msg`This row has more cells than the headings, probably from a comma in an amount. Save the file as .xlsx.`,
  digits_lost: msg`Excel has rounded this number, and its last digits are gone. Format the column as Text and paste the numbers in again, or export them afresh and do not open the file.`,
  zero_lost: msg`Excel has dropped a leading 0. Format the column as Text, and put the 0 back.`,
  imei_check_digit: msg`The check digit does not fit. Compare it with the box.`,
  imei_length: msg`An IMEI has 15 digits. Compare it with the box.`,
  serial_shape: msg`Neither an IMEI nor a serial number. Compare it with the box.`,
  repeated: msg`Keep one of the two rows, or add them up.`,
  barcode_taken: msg`Another product, or an earlier row, has this barcode.`,
  product_in_use: msg`This product has been stocked or sold, so whether it has IMEIs cannot change.`,
  service_with_units: msg`A service cannot have IMEIs.`,
  product_unknown: msg`There is no such product. Import the products first, or correct the cell.`,
  product_ambiguous: msg`Several products have this name. Give its SKU or barcode.`,
  store_unknown: msg`None of your stores has this name. Correct it, or add the store first.`,
  supplier_unknown: msg`There is no such supplier. Import the suppliers first, or leave this column out.`,
  not_stocked: msg`This is a service, which has no stock.`,
  unit_required: msg`This product is tracked by IMEI. Give each phone a row with its IMEI.`,
  not_serial_tracked: msg`This product is not tracked by IMEI. Turn that on for the product first.`,
  unit_count_mismatch: msg`The quantity must equal the number of IMEIs on the row.`,
  unit_conflict: msg`This code is on file for another product or phone. Look it up in stock.`,
  already_stocked: msg`The store has stocked this already, so its quantity stays. Change it by a stocktake.`,
  stock_by_unit: msg`The quantity is left out. Import these phones by IMEI, as opening stock.`,
  has_points: msg`This customer has points already, and they stay as they are.`,
};
