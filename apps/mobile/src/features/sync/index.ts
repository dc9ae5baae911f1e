export { ReviewSection } from './ReviewSection';
export { useSharedFile } from './shared-file';
export { useConflicts } from './state';
