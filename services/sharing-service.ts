import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';

export type SharingService = {
  /** Captures the view as a PNG and opens the system share sheet. */
  shareViewImage(viewRef: RefObject<View | null>, dialogTitle: string): Promise<void>;
};

export function createSharingService(): SharingService {
  return {
    async shareViewImage(viewRef, dialogTitle) {
      // Loaded on use, so that a headless start evaluates no UI library.
      const { captureRef } = await import('react-native-view-shot');
      const uri = await captureRef(viewRef, { format: 'png' });
      await shareAsync(uri, { mimeType: 'image/png', dialogTitle });
    },
  };
}
