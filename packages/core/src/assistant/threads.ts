import * as v from 'valibot';
import { UserError } from '../errors';
import type { Stored } from '../records/catalog';
import { declareTable } from '../store/table';
import type { Transaction } from '../store/transaction';
import { firstLine } from '../text';
import { shorten } from './describe';
import { sizeOf, UNSPOKEN } from './draft';
import { instructionFor } from './instruction';
import { ACTIONS, isRecord, LIMITS, type Provider, type Question } from './protocol';
import { MESSAGES_PER_THREAD, type Message, type Sent, type Target } from './records';

export type Thread = Stored<'thread'>;

/** What the user agreed to, by server. A change of model or of where it runs is asked about again. */
export const consents = declareTable('assistantConsents', v.string(), 'device');

export function whereItRuns(server: string, { model, host }: Provider): string {
  const own = new URL(server).host;
  if (!model) return `the server at ${own}, which has no language model and quotes your sources instead`;
  return host ? `${model} at ${host}, by way of the server at ${own}` : `${model}, running on the server at ${own}`;
}

export function unanswered(thread: Pick<Thread, 'messages'> | undefined): Sent | undefined {
  const last = thread?.messages.at(-1);
  return last?.role === 'user' ? last : undefined;
}

/** The first of each id. */
function distinct<Item extends { id: string }>(items: Item[]): Item[] {
  const seen = new Set<string>();
  return items.filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** All that is sent for `message`. A follow-up carries the earlier exchanges and what was attached to them. */
export function questionFor(before: readonly Message[], message: Sent, target: Target | null): Question {
  const answered = before.filter(({ role }, at) => role === 'model' || before[at + 1]?.role === 'model');
  const earlier = answered.slice(-LIMITS.earlierMessages);
  const sent = answered.filter((each) => each.role === 'user').reverse();
  const isNewTopic = message.action === 'doctrine';
  const carried = isNewTopic
    ? []
    : sent.flatMap(({ sources }, age) => (age === 0 ? sources : sources.filter(isRecord)));
  const sources = distinct([...message.sources, ...carried]).slice(0, LIMITS.sources);
  while (sizeOf(sources) > LIMITS.allSourceText) sources.pop();
  const files = distinct([...message.files, ...(isNewTopic ? [] : sent.flatMap((each) => each.files))]);
  return {
    action: message.action,
    instruction: instructionFor(message.action, target),
    earlier: earlier.map(({ role, text }) => ({ role, text: shorten(text, LIMITS.message) })),
    text: message.text,
    sources,
    files: files.slice(0, LIMITS.filesPerRequest),
  };
}

/** Where nothing was typed, what was attached tells one thread from another. */
function titleOf({ text, action, files, sources }: Sent): string {
  const subject = files[0]?.name ?? sources[0]?.title;
  return action && subject && Object.values(UNSPOKEN).includes(text)
    ? `${ACTIONS[action]}: ${subject}`
    : firstLine(text);
}

export function startThread(tx: Transaction, message: Sent, target: Target | null): string {
  const title = target ? `Annex K, ${target.name}` : titleOf(message);
  return tx.create('thread', { title: shorten(title, 80), target, messages: [message] });
}

function changeMessages(tx: Transaction, id: string, change: (messages: Message[]) => Message[]): void {
  tx.update('thread', id, { messages: change(tx.get('thread', id)?.messages ?? []) });
}

export function addMessage(tx: Transaction, id: string, message: Message): void {
  changeMessages(tx, id, (messages) => {
    // One place is kept for the reply.
    if (message.role === 'user' && messages.length >= MESSAGES_PER_THREAD - 1) {
      throw new UserError('This thread is full. Start a new one.');
    }
    return [...messages, message];
  });
}

/** Takes an unanswered message out of its thread, to be edited. */
export const withdrawLast = (tx: Transaction, id: string) =>
  changeMessages(tx, id, (messages) => messages.slice(0, -1));
