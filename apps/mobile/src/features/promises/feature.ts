import type { Feature } from '../../navigation/feature';

export const promises: Feature = {};
