import { useLingui } from '@lingui/react/macro';
import type { CodePreference } from '@phone-retail/core';
import { useState, type ReactNode } from 'react';
import { useScannerGun, type CameraFault } from '@/device/scanner';
import { Banner, Button, Sheet } from '@/ui';
import { CameraFaultBanner } from './CameraFaultBanner';
import { PhotoReader } from './PhotoReader';
import { SampleCodes, type SampleCode } from './SampleCodes';
import { TypedEntry } from './TypedEntry';
import { Viewfinder } from './Viewfinder';

export interface ScanSheetProps {
  open: boolean;
  onClose: () => void;
  onScan: (code: string) => void;
  title?: string;
  /** Stays open for one code after another. */
  continuous?: boolean;
  /** Picks among several codes in view, such as `isImei` for a phone's box. */
  prefer?: CodePreference;
  samples?: readonly SampleCode[];
  /** What the scans have come to, since the sheet hides the screen. By default, the last code. */
  status?: ReactNode;
}

/** Every way to enter a code: camera, photo, typing and the gun. */
export function ScanSheet({ open, title, ...props }: ScanSheetProps) {
  const { t } = useLingui();
  const done = props.continuous && (
    <Button variant="primary" label={t`Finish scanning`} onPress={props.onClose} />
  );
  return (
    <Sheet open={open} title={title ?? t`Scan a code`} onClose={props.onClose} footer={done}>
      <WaysToScan {...props} />
    </Sheet>
  );
}

function WaysToScan({
  onScan,
  onClose,
  continuous,
  prefer,
  samples,
  status,
}: Omit<ScanSheetProps, 'open' | 'title'>) {
  const { t } = useLingui();
  const [fault, setFault] = useState<CameraFault | null>(null);
  const [lastCode, setLastCode] = useState<string | null>(null);
  const gunField = useScannerGun(take);

  function take(code: string) {
    if (continuous) setLastCode(code);
    else onClose();
    onScan(code);
  }

  return (
    <>
      {fault ? (
        <CameraFaultBanner fault={fault} onRetry={() => setFault(null)} />
      ) : (
        <Viewfinder onCode={take} onFault={setFault} prefer={prefer} />
      )}
      {status ?? (lastCode && <Banner icon="scan-barcode" message={t`Scanned ${lastCode}`} />)}
      <TypedEntry onCode={take} isOnlyWay={fault !== null} />
      <PhotoReader onCode={take} prefer={prefer} />
      <SampleCodes samples={samples} onScan={take} />
      {gunField}
    </>
  );
}
