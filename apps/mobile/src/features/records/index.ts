export { Detail, Missing, Ownership } from './Detail';
export { DraftBanner } from './Drafts';
export { Editor, useRecordEditor } from './Editor';
export { iconOf } from './icons';
export { LinkChip, LinkField, LinksField, RecordPicker, useMatches } from './RecordPicker';
export { LinkedSection, LinkRow, LinksSection, linkTitle, RecordRow, RecordsSection, useLinkTitles } from './RecordRow';
export { ShareSwitch, useAskToQuote, useAskToShare } from './Sharing';
export { SyncBadge } from './SyncBadge';
