import type { Feature } from '../../navigation/feature';

export const tasks: Feature = {};
