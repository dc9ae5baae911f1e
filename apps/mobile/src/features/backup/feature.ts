import type { Feature } from '../../navigation/feature';

export const backup: Feature = {};
