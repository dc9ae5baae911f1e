export const fieldworkTypes = {};
