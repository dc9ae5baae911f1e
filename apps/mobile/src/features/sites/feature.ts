import type { Feature } from '../../navigation/feature';

export const sites: Feature = {};
