export { DocumentPreview } from './DocumentPreview';
export { InsertIntoAnnex } from './InsertIntoAnnex';
export { SectionsEditor } from './SectionsEditor';
