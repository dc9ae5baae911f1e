import type { Feature } from '../../navigation/feature';

export const documents: Feature = {};
