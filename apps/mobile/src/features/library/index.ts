export { PassageRow } from './PassageRow';
export { useLibrarySearch } from './shelf';
