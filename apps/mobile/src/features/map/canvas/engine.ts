export { MapCanvas } from './MapCanvas';
export { PackManager } from './PackManager';
