export const libraryTypes = {};
