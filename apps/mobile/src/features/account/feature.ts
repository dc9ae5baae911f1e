import type { Feature } from '../../navigation/feature';

export const account: Feature = {};
