import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** The browser's own `randomUUID` is missing on plain HTTP. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
