import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The receiving app may read the image after the sheet closes, so view-shot deletes it on exit. */
export async function shareViewAsImage(viewRef: RefObject<ViewInstance | null>): Promise<void> {
  const uri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
}
