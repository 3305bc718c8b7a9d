import { guarded } from '@/areas/accounts';
import { CustomerCoupons } from '@/areas/coupons';
import { CustomerScreen, type CustomerSection } from '@/areas/customers';
import { CustomerDeposits } from '@/areas/deposits';
import { MallSignIn } from '@/areas/mall';
import { CustomerMessages } from '@/areas/messages';

/** These areas build on customers, so it is here that they are put on a customer's page. */
const SECTIONS: CustomerSection[] = [
  CustomerDeposits,
  CustomerMessages,
  MallSignIn,
  CustomerCoupons,
];

export const CustomerPage = guarded('customers.view', () => <CustomerScreen sections={SECTIONS} />);
