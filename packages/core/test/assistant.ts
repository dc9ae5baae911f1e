import type { AssistantClient } from '../src/assistant/client';

/** Gives canned replies in turn, with no server. An Error is thrown, and `hang` keeps a reply open until it is stopped. */
export class LocalAssistantClient implements AssistantClient {
  readonly questions = [];

  constructor(private readonly canned: (Error | { text: string; hang?: boolean })[]) {}

  async provider() {
    return { model: 'canned', host: null };
  }

  async ask(question, { signal, onProgress }) {
    const reply = this.canned[this.questions.push(question) - 1];
    if (reply instanceof Error) throw reply;
    onProgress({ type: 'sources', sources: question.sources, model: 'canned' });
    onProgress({ type: 'text', text: reply.text });
    if (reply.hang) await new Promise((_, reject) => signal.addEventListener('abort', reject));
  }
}
