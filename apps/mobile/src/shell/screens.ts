import type { ScreenDefinition } from '../navigation/feature';
import { features } from './features';

export const screens: Record<string, ScreenDefinition<object>> = Object.assign(
  {},
  ...Object.values(features).map((feature) => feature.screens),
);
