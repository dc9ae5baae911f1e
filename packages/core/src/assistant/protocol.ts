import * as v from 'valibot';
import { id, oneOf } from '../records/fields';

export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  fileBytes: 20 * MEGABYTE,
  filesPerMessage: 5,
  /** A follow-up carries the thread's earlier files too. */
  filesPerRequest: 10,
  /** Half a minute at 64 kbit/s. */
  uploadPiece: 256 * 1024,
  message: 8000,
  reply: 100_000,
  earlierMessages: 12,
  sources: 200,
  sourceText: 20_000,
  allSourceText: 1_000_000,
  requestBytes: 4 * MEGABYTE,
} as const;

export const OFFLINE = 'Assistant needs a connection';
export const TIMED_OUT = 'Assistant timed out – retry';
export const BUSY = 'The assistant is busy. Try again in a minute.';

export const ACTIONS = {
  doctrine: 'Doctrine question',
  analysis: 'Mission analysis',
  report: 'Draft report',
} as const;
export type Action = keyof typeof ACTIONS;
export const action = v.nullable(oneOf(ACTIONS));

const text = (limit: number) => v.pipe(v.string(), v.maxLength(limit));

/** Something that a reply may cite. */
export const source = v.object({
  /** `passage`, `page`, `photo`, or a kind of record. */
  kind: id,
  /** Of the passage, the file or the record. */
  id: text(300),
  title: text(400),
  text: text(LIMITS.sourceText),
  page: v.optional(v.number()),
});
export type Source = v.InferOutput<typeof source>;

export const isFromFile = ({ kind }: Source) => kind === 'page' || kind === 'photo';
export const isRecord = (cited: Source) => cited.kind !== 'passage' && !isFromFile(cited);

export const attachment = v.object({
  id,
  name: text(300),
  mime: v.picklist(['application/pdf', 'image/jpeg']),
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(LIMITS.fileBytes)),
});
export type Attachment = v.InferOutput<typeof attachment>;

/** The body of `POST /assistant`. */
export const question = v.object({
  action,
  instruction: text(4000),
  earlier: v.pipe(
    v.array(v.object({ role: v.picklist(['user', 'model']), text: text(LIMITS.reply) })),
    v.maxLength(LIMITS.earlierMessages),
  ),
  text: v.pipe(text(LIMITS.message), v.nonEmpty()),
  sources: v.pipe(v.array(source), v.maxLength(LIMITS.sources)),
  files: v.pipe(v.array(attachment), v.maxLength(LIMITS.filesPerRequest)),
});
export type Question = v.InferOutput<typeof question>;

/** The answer is a stream of these, one JSON object a line. It ends with one of the last four. */
export const replyEvent = v.variant('type', [
  v.object({ type: v.literal('status'), text: v.string() }),
  /** `[1]` in the text cites the first. `model` is null when the reply is assembled without one. */
  v.object({ type: v.literal('sources'), sources: v.array(source), model: v.nullable(v.string()) }),
  v.object({ type: v.literal('text'), text: v.string() }),
  /** What the reader should know about the reply, such as what was left out. */
  v.object({ type: v.literal('note'), text: v.string() }),
  v.object({ type: v.literal('done') }),
  v.object({ type: v.literal('blocked'), blockedReason: v.string() }),
  /** The model runtime's own 429. */
  v.object({ type: v.literal('busy') }),
  v.object({ type: v.literal('failed'), message: v.string() }),
]);
export type ReplyEvent = v.InferOutput<typeof replyEvent>;

/** The answer to `GET /assistant`. `host` is null when the model runs on the server itself. */
export const provider = v.object({ model: v.nullable(v.string()), host: v.nullable(v.string()) });
export type Provider = v.InferOutput<typeof provider>;

/** The answer to a piece of an upload: where the next one starts. */
export const uploadState = v.object({ received: v.pipe(v.number(), v.integer(), v.minValue(0)) });
