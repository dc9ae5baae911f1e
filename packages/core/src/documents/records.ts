export const documentTypes = {};
