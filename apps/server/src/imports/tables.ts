import type { Import } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type ImportRow = Import & {
  fingerprint: string;
  preview: Buffer | null;
  undo: Buffer | null;
};

declare module '../platform/database/tables' {
  interface Tables {
    imports: CompanyRow & ImportRow;
    importSlices: CompanyRow & {
      importId: string;
      sheet: number;
      position: number;
      sealed: Buffer;
    };
  }
}
