export { useLibrarySearch } from './shelf';
