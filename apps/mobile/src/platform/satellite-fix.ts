export interface Reading {
  coords: { longitude: number; latitude: number; accuracy: number | null };
  timestamp: number;
}

/** A second way to a position, which only Android needs. It gives up when `patience` resolves. */
export const satelliteFix = async (_patience: Promise<null>): Promise<Reading | null> => null;
