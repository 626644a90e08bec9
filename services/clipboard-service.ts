import { nativeModule } from '@/modules/hotspot-service';

export type ClipboardService = {
  /** Android hides sensitive text from the clipboard preview and from keyboard suggestions. */
  copyText(text: string, isSensitive: boolean): Promise<void>;
};

export function createClipboardService(): ClipboardService {
  return nativeModule;
}
