export { DownloadRow, ServerShelf } from './ServerShelf';
