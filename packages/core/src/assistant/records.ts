export const assistantTypes = {};
