import { MINUTE, SECOND } from '@ca/core/clock';
import { UserError } from '@ca/core/errors';
import type { Position } from '@ca/core/records/fields';
import * as Location from 'expo-location';
import { satelliteFix } from './satellite-fix';

export interface Fix {
  position: Position;
  /** Metres, when the device says. */
  accuracy: number | null;
  at: number;
}

const PATIENCE = 20 * SECOND;

const OPTIONS = {
  accuracy: Location.Accuracy.High,
  // Otherwise Android asks the user to turn on network positioning, which reports to Google.
  mayShowUserSettingsDialog: false,
  // Browsers only, where Expo's default accepts a fix of any age.
  maximumAge: 10 * SECOND,
};

export async function locationDenied(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).status === 'denied';
}

/** Asks for permission the first time. Null means that it was refused. */
export async function currentFix(): Promise<Fix | null> {
  if ((await Location.requestForegroundPermissionsAsync()).status === 'denied') return null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), PATIENCE);
  });
  const located = Location.getCurrentPositionAsync(OPTIONS).catch(() => satelliteFix(timeout));
  const fresh = await Promise.race([located, timeout]);
  clearTimeout(timer);
  // Indoors, the fix from the doorway is the best there is. Its age is shown.
  const found = fresh ?? (await Location.getLastKnownPositionAsync({ maxAge: 10 * MINUTE }));
  if (!found) throw new UserError('No position fix. Check that location is on, or try again under open sky.');
  const { longitude, latitude, accuracy } = found.coords;
  return { position: [longitude, latitude], accuracy, at: found.timestamp };
}
