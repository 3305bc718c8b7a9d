import type { Order } from '@phone-retail/core';

export const InvoiceButton = (_props: { order: Order }) => null;
export const OrderInvoices = (_props: { order: Order }) => null;
