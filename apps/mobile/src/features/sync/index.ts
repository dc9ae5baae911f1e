export { ReviewSection } from './ReviewSection';
export { useSharedFile } from './shared-file';
