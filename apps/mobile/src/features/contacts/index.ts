export { ContactHeader } from './ContactHeader';
export { useLikelyDuplicates } from './duplicates';
