import type { Feature } from '../../navigation/feature';

export const fitness: Feature = {};
