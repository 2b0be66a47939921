import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers withhold randomUUID from a page served over plain HTTP, as on a home network.
export const randomId = () =>
  v4({ random: getRandomValues(new Uint8Array(16)) });
