import type { Feature } from '../../navigation/feature';

export const frameworks: Feature = {};
