import type { Feature } from '../../navigation/feature';

export const sample: Feature = {};
