export const studyTypes = {};
