import { assembleReply } from '@ca/core/assistant/assemble';
import { ReplyChecker, withoutCitations } from '@ca/core/assistant/check';
import type { Attachment, Question, ReplyEvent } from '@ca/core/assistant/protocol';
import { type FileText, selectSources, tokensIn } from '@ca/core/assistant/select';
import { UserError } from '@ca/core/errors';
import { count } from '@ca/core/text';
import { type Model, type ModelFacts, PromptTooLong } from './model';
import { offload } from './offload';
import { buildPrompt, latestTurns } from './prompt';
import type { Queue } from './queue';
import type { Upload } from './uploads';

export interface Call {
  question: Question;
  uploads: [Attachment, Upload][];
  signal: AbortSignal;
  emit(event: ReplyEvent): void;
}

export interface Services {
  model?: Model;
  readers: Queue;
  writers: Queue;
}

/** Ranking less text than this takes less time than starting a process. */
const INLINE_CHARACTERS = 40_000;
const REPLY_TOKENS = 1200;
/** More would only slow the reply and swell the thread, which keeps its sources. */
const MOST_SOURCE_TOKENS = 24_000;
const LOOP_LENGTH = 120;
const PHOTO_TOKENS = 1000;
/** Tokens are only estimated, so a prompt that is refused as too long is tried again with less. */
const SHARES_OF_ROOM = [1, 0.6, 0.3];

const TOO_LONG = 'This is too long for the model. Shorten the message or attach fewer photos.';
const NOTHING_TO_USE =
  'Nothing in your library matches, and nothing is attached. Try other words, add the publication, or attach records or a file.';

async function readFiles({ uploads, signal, emit }: Call, readers: Queue, canSee: boolean): Promise<FileText[]> {
  const files: FileText[] = [];
  for (const [{ id, name, mime }, upload] of uploads) {
    const report = (status?: string) => emit({ type: 'status', text: `Reading ${name}${status ? `, ${status}` : ''}` });
    const read = () => offload('readFile', { mime, bytes: Buffer.concat(upload.pieces) }, signal, report);
    upload.reading ??= await readers.run(read, report).catch((error) => {
      throw error instanceof UserError ? new UserError(`${name}: ${error.message}`) : error;
    });
    const { pages, notes } = upload.reading;
    const photo = mime === 'image/jpeg';
    if (photo && !canSee && !pages[0]) {
      throw new UserError(`${name}: No text could be made out, and this server has no model that can see pictures.`);
    }
    for (const note of notes) emit({ type: 'note', text: `${name}: ${note}` });
    files.push({ id, name, pages, photo });
  }
  return files;
}

function materialOf({ question: { action, earlier, text, sources } }: Call, files: FileText[]) {
  const texts = [...sources.map((source) => source.text), ...files.flatMap((file) => file.pages)];
  // "Shorter, please" is about whatever was asked before it.
  const topic = text.length < 30 ? (earlier.at(-2)?.text ?? '') : '';
  const small = texts.reduce((sum, { length }) => sum + length, 0) < INLINE_CHARACTERS;
  return { action, request: `${text} ${topic}`, sources, files, small };
}

async function assemble(call: Call, files: FileText[]): Promise<void> {
  const material = materialOf(call, files);
  const reply = material.small ? assembleReply(material) : await offload('assembleReply', material, call.signal);
  if (!reply.text) throw new UserError(NOTHING_TO_USE);
  call.emit({ type: 'sources', sources: reply.sources, model: null });
  call.emit({ type: 'text', text: reply.text });
  for (const text of reply.notes) call.emit({ type: 'note', text });
}

/** Fits the thread and its sources to the context, and has the model accept the prompt. */
async function begin(call: Call, files: FileText[], model: Model, facts: ModelFacts) {
  const { question, uploads, signal } = call;
  const seen = facts.vision ? uploads.filter(([{ mime }]) => mime === 'image/jpeg') : [];
  const photos = new Map(seen.map(([{ id }, { pieces }]) => [id, Buffer.concat(pieces)]));
  const replyTokens = Math.min(REPLY_TOKENS, Math.floor(facts.context / 4));
  const fixed = tokensIn(question.instruction + question.text) + photos.size * PHOTO_TOKENS + 150;
  for (const share of SHARES_OF_ROOM) {
    const free = (facts.context - replyTokens - fixed) * share;
    if (free < 100) break;
    const earlier = latestTurns(question.earlier, free / 2);
    const room = Math.min(free - tokensIn(earlier.map(({ text }) => text).join('')), MOST_SOURCE_TOKENS);
    const wanted = { ...materialOf(call, files), room };
    const { sources, notes } = wanted.small ? selectSources(wanted) : await offload('selectSources', wanted, signal);
    const dropped = question.earlier.length - earlier.length;
    if (dropped > 0) notes.push(`Left out ${count(dropped, 'earlier message')} for lack of room.`);
    try {
      const prompt = buildPrompt({ ...question, earlier }, sources, photos);
      return { sources, notes, outputs: await model.start(facts, prompt, replyTokens, signal) };
    } catch (error) {
      if (!(error instanceof PromptTooLong)) throw error;
    }
  }
  throw new UserError(TOO_LONG);
}

/** Its last stretch has been written twice before. */
const isLooping = (text: string) => text.length > LOOP_LENGTH && text.split(text.slice(-LOOP_LENGTH)).length > 3;

async function write(call: Call, files: FileText[], model: Model, facts: ModelFacts): Promise<void> {
  const { question, emit } = call;
  const { sources, notes, outputs } = await begin(call, files, model, facts);
  emit({ type: 'sources', sources, model: facts.name });
  for (const text of notes) emit({ type: 'note', text });

  const said = question.earlier.filter(({ role }) => role === 'user').map(({ text }) => text);
  const checker = new ReplyChecker(sources, [...said, question.text]);
  let written = '';
  for await (const output of outputs) {
    if ('text' in output) {
      written += output.text;
      const text = checker.push(output.text);
      if (text) emit({ type: 'text', text });
      if (isLooping(withoutCitations(written))) {
        emit({ type: 'note', text: 'The model began to repeat itself and was stopped.' });
        break;
      }
    } else if ('fractionRead' in output) {
      emit({ type: 'status', text: `The model is reading: ${Math.round(output.fractionRead * 100)}%` });
    } else if ('thinking' in output) emit({ type: 'status', text: 'The model is thinking' });
    else emit({ type: 'note', text: 'The reply reached its length limit and is cut short.' });
  }
  if (!written.trim()) throw new UserError('The language model gave an empty reply. Try again.');
  emit({ type: 'text', text: checker.end() });
  for (const text of checker.notes()) emit({ type: 'note', text });
}

/** Emits everything but the event that ends the reply. */
export async function answer(call: Call, { model, readers, writers }: Services): Promise<void> {
  const { question, emit } = call;
  // Asked for doctrine with none to read, a model would make some up.
  if (question.action === 'doctrine' && question.sources.length + question.files.length === 0) {
    throw new UserError(NOTHING_TO_USE);
  }
  const facts = await model?.facts();
  const files = await readFiles(call, readers, facts?.vision ?? false);
  if (!model || !facts) return assemble(call, files);
  const waiting = () => emit({ type: 'status', text: 'Waiting for the model' });
  await writers.run(() => write(call, files, model, facts), waiting);
}
