import type { Feature } from '../../navigation/feature';

export const mission: Feature = {};
