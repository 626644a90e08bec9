import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PhoneState } from '../phone/phone-state';
import type { Preview, PreviewState } from './preview';

export const PreviewContext = createContext<Preview | null>(null);

export function usePreview(): Preview {
  const preview = use(PreviewContext);
  if (preview === null)
    throw new Error('usePreview requires a PreviewContext provider, but its value is null');
  return preview;
}

export function usePreviewState<Selected>(selector: (state: PreviewState) => Selected): Selected {
  return useStore(usePreview().store, selector);
}

export function usePhoneState(): PhoneState {
  return useStore(usePreview().phone.store);
}
