import * as v from 'valibot';
import { UserError } from '../errors';
import { findingsIn } from '../frameworks/coverage';
import { citation, type Passage } from '../library/passage';
import { id, oneOf } from '../records/fields';
import { ASCOPE, PMESII } from '../records/finding';
import type { Store } from '../store/store';
import { declareTable } from '../store/table';
import { joinPresent } from '../text';
import { ATTACHABLE, describeRecord, shorten } from './describe';
import { action, attachment, isRecord, LIMITS, type Source } from './protocol';
import type { Message, Sent } from './records';

const draft = v.object({
  text: v.string(),
  action,
  /** Sealed as soon as they are attached, so that they outlast a lock too. */
  files: v.array(attachment),
  records: v.array(v.object({ kind: v.picklist(ATTACHABLE), id })),
  cells: v.array(v.object({ pmesii: v.nullable(oneOf(PMESII)), ascope: v.nullable(oneOf(ASCOPE)) })),
});

export type MessageDraft = v.InferOutput<typeof draft>;

/** What waits in each composer, by thread. */
export const messageDrafts = declareTable('messageDrafts', draft, 'carried');

export const EMPTY_DRAFT: MessageDraft = { text: '', action: null, files: [], records: [], cells: [] };

export const FINDINGS_PER_CELL = 40;

/** What is asked when the user attaches something and types nothing. */
export const UNSPOKEN = {
  analysis: 'Analyze the mission from what is attached.',
  report: 'Draft a report from what is attached.',
};

export const hasAttachments = ({ files, records, cells }: MessageDraft) =>
  files.length + records.length + cells.length > 0;

export function requestOf(typed: MessageDraft): string {
  const { text, action: chosen } = typed;
  return text.trim() || (chosen && chosen !== 'doctrine' && hasAttachments(typed) ? UNSPOKEN[chosen] : '');
}

const hadAttachments = (earlier: readonly Message[]) =>
  earlier.some((message) => message.role === 'user' && (message.files.length > 0 || message.sources.some(isRecord)));

/** A report is about its attachments, as is a follow-up to them, and stray doctrine would only crowd them out. */
export const wantsDoctrine = (typed: MessageDraft, earlier: readonly Message[] = []) =>
  typed.action === 'doctrine' || (typed.action !== 'report' && !hasAttachments(typed) && !hadAttachments(earlier));

export function checkRoomFor(name: string, size: number, attached: number): void {
  if (attached >= LIMITS.filesPerMessage) throw new UserError('A message can have at most 5 attachments.');
  if (size > LIMITS.fileBytes) throw new UserError(`${name} is larger than 20 MB.`);
  if (size === 0) throw new UserError(`${name} is empty.`);
}

const passageSource = (passage: Passage): Source => ({
  kind: 'passage',
  id: passage.id,
  title: shorten(citation(passage), 400),
  text: shorten(joinPresent([passage.heading, passage.text], ': '), LIMITS.sourceText),
});

/** The draft as a message, with its records as they are now. */
export function toMessage(store: Store, typed: MessageDraft, passages: readonly Passage[]): Sent {
  const text = requestOf(typed);
  if (text.length > LIMITS.message) throw new UserError('A message can have at most 8,000 characters.');
  const records = new Set([
    ...typed.records.flatMap((ref) => store.get(ref.kind, ref.id) ?? []).filter((record) => !record.deleted),
    ...typed.cells.flatMap((cell) => findingsIn(store.list('finding'), cell).slice(0, FINDINGS_PER_CELL)),
  ]);
  const sources = [...[...records].map((record) => describeRecord(store, record)), ...passages.map(passageSource)];
  if (sources.length > LIMITS.sources || sizeOf(sources) > LIMITS.allSourceText) {
    throw new UserError('That is too many records for one message. Attach at most 200, and fewer if they are long.');
  }
  const at = new Date(store.clock.now()).toISOString();
  return { role: 'user', at, text, action: typed.action, files: typed.files, sources };
}

export const sizeOf = (sources: readonly Source[]) => sources.reduce((sum, { text }) => sum + text.length, 0);

export function toDraft({ text, action: chosen, files, sources }: Sent): MessageDraft {
  const records = sources.flatMap((source) =>
    ATTACHABLE.filter((kind) => kind === source.kind).map((kind) => ({ kind, id: source.id })),
  );
  return { text, action: chosen, files, records, cells: [] };
}
