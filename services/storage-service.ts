import AsyncStorage from '@react-native-async-storage/async-storage';

export type StorageService = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
};

export function createStorageService(): StorageService {
  return AsyncStorage;
}
