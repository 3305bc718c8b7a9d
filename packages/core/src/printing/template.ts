import { z } from 'zod';
import { Bitmap } from './bitmap';
import { PaperWidth, SLIP_LIMITS } from './slip';

/** 45 by 20 mm. It fits both papers, so changing a template's width keeps its logo. */
export const LOGO_DOTS = { width: 360, height: 160 } as const;

export const Logo = Bitmap.refine(
  ({ width, height }) => width <= LOGO_DOTS.width && height <= LOGO_DOTS.height,
  'The logo is larger than its place on the receipt',
);

/** What a shop chooses about its receipts. It holds the logo itself, so it prints offline. */
export const ReceiptTemplate = z.object({
  widthMm: PaperWidth,
  header: z.string().max(300),
  footer: z.string().max(500),
  qrContent: z.string().max(SLIP_LIMITS.qrLength),
  logo: Logo.nullable(),
});
export type ReceiptTemplate = z.output<typeof ReceiptTemplate>;

export const DEFAULT_RECEIPT_TEMPLATE: ReceiptTemplate = {
  widthMm: 58,
  header: '',
  footer: '谢谢惠顾，请保留小票作为售后凭证',
  qrContent: '',
  logo: null,
};
