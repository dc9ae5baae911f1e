import { SECOND } from '@ca/core/clock';
import { LocationManager } from '@maplibre/maplibre-react-native';
import type { Reading } from './satellite-fix';

const FRESH = 10 * SECOND;

/** expo-location asks Google Play services, which many issued phones lack. MapLibre asks Android itself. */
export async function satelliteFix(patience: Promise<null>): Promise<Reading | null> {
  let listener = (_: Reading) => {};
  const heard = new Promise<Reading>((resolve) => {
    // It begins by repeating the last position that it knew, however old.
    listener = (reading) => Date.now() - reading.timestamp < FRESH && resolve(reading);
  });
  LocationManager.addListener(listener);
  return Promise.race([heard, patience]).finally(() => LocationManager.removeListener(listener));
}
