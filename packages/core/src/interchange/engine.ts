// The app reaches the parsers and writers only through `import()` of this module, which keeps them out of its first load.
export { likelyTarget, planImport } from './plan';
export { readSource } from './read';
export { WRITERS } from './write';
