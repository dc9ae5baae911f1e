import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { words } from '@ca/core/text';
import { expect, test } from 'vitest';
import { assistantOf } from '../../test/assistant';
import { testServer } from '../../test/server';

const PDF = join(process.env.CA_PLANNER_CORPUS, 'doctrine/ADP_3-0_2025.pdf');
/** A picture, which is read by OCR and in which Poppler finds only the caption. */
const CHART_PAGE = 9;

const popplerPage = (page) =>
  execFileSync('pdftotext', ['-f', `${page}`, '-l', `${page}`, PDF, '-'], { encoding: 'utf8' });

test.each([
  ['Draft a report on consolidating gains', /consolidat/i],
  ['Summarise the attached file', /Army forces/],
])('“%s” quotes ADP 3-0 from the pages that it cites', async (text, topic) => {
  const { ask } = assistantOf(await (await testServer()).signUp('Dana'));
  const reply = await ask({ action: 'report', text, files: { 'ADP_3-0_2025.pdf': readFileSync(PDF) } });
  const quotations = [...reply.text.matchAll(/^- (.*) \[(\d+)\]$/gm)];
  expect(quotations).toHaveLength(8);
  expect(reply.text).toMatch(topic);
  expect(reply.notes).toContain('ADP_3-0_2025.pdf: 1 scanned page read by OCR, which can mistake figures.');
  const fromText = quotations.filter(([, , number]) => reply.sources[number - 1].page !== CHART_PAGE);
  expect(fromText.length).toBeGreaterThan(5);
  for (const [, sentence, number] of fromText) {
    const printed = words(popplerPage(reply.sources[number - 1].page)).join('');
    expect(words(sentence).filter((word) => !printed.includes(word))).toEqual([]);
  }
});
