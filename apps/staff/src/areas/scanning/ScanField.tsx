import { useLingui } from '@lingui/react/macro';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, type TextInput } from 'react-native';
import { useScannerGun } from '@/device/scanner';
import { IconButton, SearchField, Stack, type TextFieldProps } from '@/ui';
import { SampleCodes } from './SampleCodes';
import { ScanSheet, type ScanSheetProps } from './ScanSheet';
import { STAY_FOCUSED, typedCode } from './typed-code';

export interface ScanFieldProps
  extends
    Omit<TextFieldProps, 'onChange' | 'onSubmitEditing' | 'trailing'>,
    Pick<ScanSheetProps, 'continuous' | 'prefer' | 'samples' | 'status'> {
  onChangeText: (text: string) => void;
  /** From the gun, the camera, a photo, a sample or Enter. The text stays until the caller clears it. */
  onScan: (code: string) => void;
  /** Takes Enter in place of `onScan`, where typed text is more often a search than a code. */
  onSubmit?: (text: string) => void;
}

/** A search field that also takes codes from the gun and the camera. */
export function ScanField({
  onChangeText,
  onScan,
  onSubmit = onScan,
  continuous,
  prefer,
  samples,
  status,
  ref,
  ...field
}: ScanFieldProps) {
  const { t } = useLingui();
  const input = useRef<TextInput>(null);
  const [isScanning, setScanning] = useState(false);
  const gunField = useScannerGun(onScan, { enabled: !field.disabled });
  useImperativeHandle(ref, () => input.current as TextInput);

  function submit(text: string) {
    // On a phone the gun types into this field, and its next code must replace this one.
    if (Platform.OS !== 'web') input.current?.setSelection(0, text.length);
    const code = typedCode(text);
    if (code) onSubmit(code);
  }

  return (
    <Stack gap="sm">
      <SearchField
        {...field}
        ref={input}
        onChange={onChangeText}
        {...STAY_FOCUSED}
        onSubmitEditing={(event) => submit(event.nativeEvent.text)}
        trailing={
          <IconButton
            icon="scan-line"
            color="accentText"
            label={t`Scan with the camera`}
            disabled={field.disabled}
            onPress={() => setScanning(true)}
          />
        }
      />
      {!field.disabled && <SampleCodes samples={samples} onScan={onScan} />}
      {gunField}
      <ScanSheet
        open={isScanning}
        onClose={() => setScanning(false)}
        onScan={onScan}
        continuous={continuous}
        prefer={prefer}
        samples={samples}
        status={status}
      />
    </Stack>
  );
}
