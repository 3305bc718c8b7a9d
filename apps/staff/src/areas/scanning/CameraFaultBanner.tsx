import { useLingui } from '@lingui/react/macro';
import type { CameraFault } from '@/device/scanner';
import { Banner } from '@/ui';

export function CameraFaultBanner({ fault, onRetry }: { fault: CameraFault; onRetry: () => void }) {
  const { t } = useLingui();
  const retry = { label: t`Retry`, onPress: onRetry };
  const explanation = {
    denied: {
      title: t`The camera is not allowed`,
      message: t`Type the code below, or allow the camera in the browser's or phone's settings.`,
      action: retry,
    },
    insecure: {
      title: t`The camera needs an HTTPS address`,
      message: t`Browsers allow it only on HTTPS or localhost. Type the code, read it from a photo, or use a scanner gun.`,
    },
    unavailable: {
      title: t`The camera could not be started`,
      message: t`Type the code, read it from a photo, or use a scanner gun.`,
      action: retry,
    },
  }[fault];

  return <Banner tone="warning" icon="camera" {...explanation} />;
}
