import * as v from 'valibot';
import { formatDateTime } from '../dates';
import { declareRecord } from '../records/declare';
import { id, instant, listOf, maybe, required } from '../records/fields';
import { count, joinPresent } from '../text';
import { action, attachment, source } from './protocol';

export const MESSAGES_PER_THREAD = 200;

const sent = v.object({
  role: v.literal('user'),
  at: instant,
  text: v.string(),
  action,
  files: v.array(attachment),
  /** The records and passages as they were sent, whatever has become of them since. */
  sources: v.array(source),
});

const reply = v.object({
  role: v.literal('model'),
  at: instant,
  /** Markdown, already checked. */
  text: v.string(),
  /** Null when it was assembled without a model. */
  model: v.nullable(v.string()),
  sources: v.array(source),
  notes: v.array(v.string()),
});

/** The paragraph of an annex that a thread drafts. */
const target = v.object({ documentId: id, section: v.string(), name: v.string(), hint: v.string() });

export type Sent = v.InferOutput<typeof sent>;
export type Reply = v.InferOutput<typeof reply>;
export type Message = Sent | Reply;
export type Target = v.InferOutput<typeof target>;

const thread = declareRecord({
  noun: 'Thread',
  shareable: false,
  schema: v.object({
    title: required('Enter a title'),
    target: maybe(target),
    messages: listOf(v.variant('role', [sent, reply]), MESSAGES_PER_THREAD),
  }),
  title: (t) => t.title,
  summary: ({ messages }) => {
    const last = messages.at(-1);
    return joinPresent([last && formatDateTime(last.at), count(messages.length, 'message')]);
  },
  text: (t) => t.messages.map((message) => message.text),
  files: (t) => t.messages.flatMap((message) => (message.role === 'user' ? message.files.map((file) => file.id) : [])),
  sortKey: (t) => t.updatedAt,
  descending: true,
});

export const assistantTypes = { thread };
