import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** The random bytes are passed in because Expo has no global `crypto` for uuid to use. */
export function createId(): string {
  return v4({ random: getRandomBytes(UUID_BYTE_COUNT) });
}
