export const fitnessTypes = {};
