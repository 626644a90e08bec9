import type { AndroidNativeProps } from '@react-native-community/datetimepicker';

/** Android's date and time dialogs. Each resolves to null when it is dismissed. */
export type PickerService = {
  pickTime(initialTime: Date, uses24HourClock: boolean): Promise<Date | null>;
  pickDate(initialDate: Date, minimumDate?: Date): Promise<Date | null>;
};

async function openPicker(options: AndroidNativeProps): Promise<Date | null> {
  // Loaded on use, so that a headless start evaluates no UI library.
  const { DateTimePickerAndroid } = await import('@react-native-community/datetimepicker');
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function createPickerService(): PickerService {
  return {
    pickTime: (value, is24Hour) => openPicker({ mode: 'time', value, is24Hour }),
    pickDate: (value, minimumDate) => openPicker({ mode: 'date', value, minimumDate }),
  };
}
