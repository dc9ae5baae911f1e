import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { createInterface } from 'node:readline';
import { UserError } from '@ca/core/errors';
import { citation, type Passage } from '@ca/core/library/passage';
import { PRIMER } from '@ca/core/library/primer/primer';
import { type PdfReader, passagesOf, readPublication } from '@ca/core/library/reading';
import { LibrarySearch } from '@ca/core/library/search';
import { buildIndex } from '@ca/core/library/text-index';
import { runAtOnce } from '@ca/core/steps';
import { joinPresent } from '@ca/core/text';

const readPdf: PdfReader = async function* (bytes) {
  yield* (await import('@ca/core/library/pdf')).readPdfPages(bytes);
};

async function read(path: string): Promise<Passage[]> {
  const about = await stat(path);
  try {
    if (about.isDirectory()) throw new UserError('This is a folder. Name the files in it.');
    const file = { name: basename(path), size: about.size, read: async () => new Uint8Array(await readFile(path)) };
    return passagesOf(path, await readPublication(file, readPdf));
  } catch (error) {
    throw error instanceof UserError ? new UserError(`${path}: ${error.message}`) : error;
  }
}

function asText(passages: readonly Passage[]): string {
  const shown = passages.map((passage) => `${joinPresent([citation(passage), passage.heading])}\n${passage.text}\n`);
  return shown.join('\n') || 'Nothing in these publications fits that question.\n';
}

export async function searchDoctrine(paths: string[], { ask, json }: { ask?: string; json?: boolean }): Promise<void> {
  const publications = [PRIMER];
  for (const path of paths) publications.push(await read(path));
  const search = new LibrarySearch(publications.map((passages) => runAtOnce(buildIndex(passages))));

  for await (const line of ask === undefined ? createInterface({ input: process.stdin }) : [ask]) {
    const question = line.trim();
    if (!question && ask === undefined) continue;
    const { passages } = search.find(question, { summaries: false });
    if (json)
      console.log(JSON.stringify({ question, passages: passages.map(({ pub, para, text }) => ({ pub, para, text })) }));
    else console.log(ask === undefined ? `> ${question}\n\n${asText(passages)}` : asText(passages));
  }
}
