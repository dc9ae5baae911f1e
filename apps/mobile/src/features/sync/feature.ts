import type { Feature } from '../../navigation/feature';

export const sync: Feature = {};
