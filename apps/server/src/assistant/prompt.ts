import { withoutCitations } from '@ca/core/assistant/check';
import type { Question, Source } from '@ca/core/assistant/protocol';
import { tokensIn } from '@ca/core/assistant/select';
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';

/** Runtimes read `<|…|>` as the end of a turn, even inside a message. */
const inert = (text: string) => text.replaceAll('<|', '< |');

/** A footnote's `[3]` would be copied as a citation. */
const quoted = ({ title, text }: Source, at: number) => `[${at + 1}] ${title}\n${text.replace(/\[(\d+)\]/g, '($1)')}`;

/** The latest exchanges that fit in `room` tokens. */
export function latestTurns(earlier: Question['earlier'], room: number): Question['earlier'] {
  const size = earlier.reduce((sum, { text }) => sum + tokensIn(text), 0);
  return size <= room || earlier.length === 0 ? earlier : latestTurns(earlier.slice(2), room);
}

/** `photos` are JPEGs by file id, for a model that can see. */
export function buildPrompt(
  { instruction, earlier, text }: Question,
  sources: readonly Source[],
  photos: ReadonlyMap<string, Buffer>,
): ChatCompletionMessageParam[] {
  // The instruction's last paragraph is the task. After pages of sources, a small model has forgotten it.
  const task = instruction.split('\n\n').at(-1);
  const request =
    sources.length > 0 ? `Sources:\n\n${sources.map(quoted).join('\n\n')}\n\nRequest: ${text}\n\n${task}` : text;
  const pictures = sources.flatMap(({ id }, at) => {
    const jpeg = photos.get(id);
    if (!jpeg) return [];
    const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
    return [{ type: 'text', text: `Photo [${at + 1}]:` } as const, { type: 'image_url', image_url: { url } } as const];
  });
  return [
    { role: 'system', content: inert(instruction) },
    // Their citations counted other sources.
    ...earlier.map(({ role, text: said }) => ({
      role: role === 'model' ? ('assistant' as const) : role,
      content: inert(withoutCitations(said)),
    })),
    {
      role: 'user',
      content: pictures.length > 0 ? [...pictures, { type: 'text', text: inert(request) }] : inert(request),
    },
  ];
}
