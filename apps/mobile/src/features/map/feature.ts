import type { Feature } from '../../navigation/feature';

export const map: Feature = {};
