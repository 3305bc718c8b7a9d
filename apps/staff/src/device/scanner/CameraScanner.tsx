import { createRepeatFilter, preferredCodes, type CodePreference } from '@phone-retail/core';
import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { requestCamera } from './camera-access';
import { BARCODE_SETTINGS, type CameraFault } from './camera-settings';
import { useLatest } from './useLatest';

/** The codes of one frame arrive one by one. */
const SAME_FRAME_MS = 50;
/** A preferred code may be read only in the next frame, which a browser takes 300 ms to look at. */
const NEXT_FRAME_MS = 400;

interface CameraScannerProps {
  /** Called once for a code, and again only after it has left the view. */
  onCode: (code: string) => void;
  onFault: (fault: CameraFault) => void;
  /** Picks among several codes in view. */
  prefer?: CodePreference;
  torch?: boolean;
}

/** The live camera, filling its parent. */
export function CameraScanner(props: CameraScannerProps) {
  // On the web, expo-camera keeps the first callback that it was given.
  const latest = useLatest(props);
  const [isAllowed, setAllowed] = useState(false);
  const [repeats] = useState(createRepeatFilter);
  const newCodes = useRef<string[]>([]);
  const choiceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    let isMounted = true;
    void requestCamera()
      .catch(() => 'unavailable' as const)
      .then((fault) => {
        if (!isMounted) return;
        if (fault) latest.current.onFault(fault);
        else setAllowed(true);
      });
    return () => {
      isMounted = false;
      clearTimeout(choiceTimer.current);
    };
  }, [latest]);

  function choose() {
    const { prefer, onCode } = latest.current;
    const candidates = newCodes.current.splice(0);
    // Codes that were already in view count too: a box's barcode must not follow its IMEI.
    const best = preferredCodes([...candidates, ...repeats.inView(Date.now())], prefer);
    const chosen = candidates.find((code) => best.includes(code));
    if (chosen) onCode(chosen);
  }

  function onBarcodeScanned({ data }: BarcodeScanningResult) {
    if (!repeats.isNew(data, Date.now())) return;
    newCodes.current.push(data);
    if (newCodes.current.length > 1) return;
    const isGoodEnough = latest.current.prefer?.(data) ?? true;
    choiceTimer.current = setTimeout(choose, isGoodEnough ? SAME_FRAME_MS : NEXT_FRAME_MS);
  }

  if (!isAllowed) return null;
  return (
    <CameraView
      testID="camera"
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={props.torch}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcodeScanned}
      onMountError={() => latest.current.onFault('unavailable')}
    />
  );
}
