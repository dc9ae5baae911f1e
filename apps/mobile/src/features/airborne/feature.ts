import type { Feature } from '../../navigation/feature';

export const airborne: Feature = {};
