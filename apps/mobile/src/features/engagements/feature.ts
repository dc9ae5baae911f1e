import type { Feature } from '../../navigation/feature';

export const engagements: Feature = {};
