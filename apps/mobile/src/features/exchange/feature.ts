import type { Feature } from '../../navigation/feature';

export const exchange: Feature = {};
