import type { Store } from '../store/store';
import type { AssistantClient, Progress } from './client';
import type { Reply } from './records';
import { addMessage, questionFor, unanswered } from './threads';

/** A reply that is on its way, or that failed. */
export interface Pending {
  reply: Reply;
  status: string;
  /** Of an upload. */
  fraction?: number;
  failed?: { error: unknown };
}

function advance({ reply, status }: Pending, progress: Progress): Pending {
  switch (progress.type) {
    case 'uploading':
      return { reply, status: `Uploading ${progress.name}`, fraction: progress.fraction };
    case 'status':
      return { reply, status: progress.text };
    case 'sources':
      return { status, reply: { ...reply, sources: progress.sources, model: progress.model, text: '' } };
    case 'text':
      return { status: 'Writing', reply: { ...reply, text: reply.text + progress.text } };
    case 'note':
      // A retry reports on the same files again.
      return { status, reply: { ...reply, notes: [...new Set([...reply.notes, progress.text])] } };
  }
}

/** Fetches replies and saves them to their threads, whichever screen is open meanwhile. */
export class Replies {
  private readonly pending = new Map<string, Pending>();
  private readonly stops = new Map<string, AbortController>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly store: Store,
    readonly client: AssistantClient,
  ) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  of(threadId: string): Pending | undefined {
    return this.pending.get(threadId);
  }

  /** Asks for a reply to the thread's last message. It never rejects: a failure is kept for the screen. */
  async fetch(threadId: string): Promise<void> {
    const { store } = this;
    const thread = store.get('thread', threadId);
    const message = unanswered(thread);
    if (!thread || !message || this.stops.has(threadId)) return;
    const stop = new AbortController();
    this.stops.set(threadId, stop);
    const reply: Reply = { role: 'model', at: message.at, text: '', model: null, sources: [], notes: [] };
    let state: Pending = { reply, status: 'Sending' };
    const onProgress = (progress: Progress) => {
      state = advance(state, progress);
      this.show(threadId, state);
    };
    const save = () => {
      const at = new Date(store.clock.now()).toISOString();
      return store.transact((tx) => addMessage(tx, threadId, { ...state.reply, at }));
    };
    this.show(threadId, state);
    try {
      const question = questionFor(thread.messages.slice(0, -1), message, thread.target);
      await this.client
        .ask(question, { signal: stop.signal, readFile: (id) => store.readFile(id), onProgress })
        .then(save, (error) => {
          if (!stop.signal.aborted) throw error;
          onProgress({ type: 'note', text: 'Stopped before the end.' });
          return state.reply.text ? save() : undefined;
        });
      this.show(threadId, undefined);
    } catch (error) {
      this.show(threadId, { ...state, failed: { error } });
    } finally {
      this.stops.delete(threadId);
    }
  }

  /** What has arrived so far is kept. */
  stop(threadId: string): void {
    this.stops.get(threadId)?.abort();
  }

  stopAll(): void {
    for (const stop of this.stops.values()) stop.abort();
  }

  dismiss(threadId: string): void {
    if (!this.stops.has(threadId)) this.show(threadId, undefined);
  }

  private show(threadId: string, state: Pending | undefined): void {
    if (state) this.pending.set(threadId, state);
    else this.pending.delete(threadId);
    for (const listener of this.listeners) listener();
  }
}
