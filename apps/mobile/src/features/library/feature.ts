import type { Feature } from '../../navigation/feature';

export const library: Feature = {};
