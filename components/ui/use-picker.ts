import { useRuntime } from '@/hooks/use-runtime';
import type { PickerService } from '@/services/picker-service';

import { showToast } from './toast';

function showPickerError(): null {
  showToast('The picker couldn’t be opened. Try again.', { severity: 'error' });
  return null;
}

/** Android's date and time pickers. One that fails to open shows a toast and resolves to null. */
export function usePicker(): PickerService {
  const { picker } = useRuntime().services;
  return {
    pickDate: (...parameters) => picker.pickDate(...parameters).catch(showPickerError),
    pickTime: (...parameters) => picker.pickTime(...parameters).catch(showPickerError),
  };
}
