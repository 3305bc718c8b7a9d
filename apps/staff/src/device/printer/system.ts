import { slipToHtml, type Slip } from '@phone-retail/core';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const printPage = (html: string): Promise<void> => printAsync({ html });

export const printBySystem = (slip: Slip) => printPage(slipToHtml(slip));

export async function shareAsImage(
  _slip: Slip,
  preview: RefObject<View | null>,
  name: string,
): Promise<void> {
  const file = await captureRef(preview, { format: 'png' });
  await shareAsync(file, { mimeType: 'image/png', dialogTitle: name });
}
