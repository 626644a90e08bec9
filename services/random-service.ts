import { getRandomBytes, randomUUID } from 'expo-crypto';

export type RandomService = {
  getRandomBytes(byteCount: number): Uint8Array;
  createId(): string;
};

export function createRandomService(): RandomService {
  return { getRandomBytes, createId: randomUUID };
}
