import { createContext, useContext } from 'react';
import type { Feature } from './feature';

export const FeaturesContext = createContext<Record<string, Feature>>({});

/** What the features put in one slot, by feature name and in the shell's order. */
export function useSlot<Slot extends keyof Feature>(slot: Slot): [name: string, filling: NonNullable<Feature[Slot]>][] {
  return Object.entries(useContext(FeaturesContext)).flatMap(([name, feature]) => {
    const filling = feature[slot];
    return filling ? [[name, filling] as [string, NonNullable<Feature[Slot]>]] : [];
  });
}
