export { Detail, Ownership } from './Detail';
export { DraftBanner } from './Drafts';
export { Editor, useRecordEditor } from './Editor';
export { iconOf } from './icons';
export { LinkChip, LinksField, RecordPicker, useMatches } from './RecordPicker';
export { LinkedSection, LinkRow, LinksSection, RecordRow, RecordsSection, useLinkTitles } from './RecordRow';
export { ShareSwitch, useAskToShare } from './Sharing';
export { SyncBadge } from './SyncBadge';
