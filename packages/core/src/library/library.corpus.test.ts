import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { runAtOnce } from '../steps';
import { words } from '../text';
import { readPdfPages } from './pdf';
import { PRIMER } from './primer/primer';
import { passagesOf, readPublication } from './reading';
import { LibrarySearch } from './search';
import { buildIndex } from './text-index';

const folder = join(process.env.CA_PLANNER_CORPUS, 'doctrine');
const questions = JSON.parse(readFileSync(join(folder, 'questions.json'), 'utf8'));

let publications;
beforeAll(async () => {
  const names = readdirSync(folder).filter((name) => /^(FM|ADP)_/.test(name));
  const read = async (name) => {
    const bytes = new Uint8Array(readFileSync(join(folder, name)));
    return passagesOf(name, await readPublication({ name, size: bytes.length, read: async () => bytes }, readPdfPages));
  };
  publications = await Promise.all(names.map(read));
});

test('four in five answerable questions have an answer in the top five, and half of the others get nothing', () => {
  const search = new LibrarySearch([PRIMER, ...publications].map((passages) => runAtOnce(buildIndex(passages))));
  const topFive = ({ q }) => search.find(q, { summaries: false }).passages.slice(0, 5);
  const answerable = questions.filter(({ answers }) => answers.length > 0);
  const others = questions.filter(({ answers }) => answers.length === 0);
  const answered = answerable.filter((question) =>
    topFive(question).some((found) =>
      question.answers.some(({ pub, para }) => pub === found.pub && para === found.para),
    ),
  );
  const declined = others.filter((question) => topFive(question).length === 0);
  console.info(`Answered ${answered.length} of ${answerable.length}; declined ${declined.length} of ${others.length}`);
  expect(answered.length / answerable.length).toBeGreaterThanOrEqual(0.8);
  expect(declined.length / others.length).toBeGreaterThanOrEqual(0.5);
});

test('each primer entry cites a paragraph that is about the same thing, in other words', () => {
  const runs = (text, length) =>
    words(text)
      .map((_, at, all) => all.slice(at, at + length).join(' '))
      .slice(0, 1 - length);
  const faults = PRIMER.flatMap(({ pub, para, heading, text }) => {
    const cited = publications.flat().filter((passage) => passage.pub === pub && passage.para === para);
    const original = words(cited.map((passage) => `${passage.heading} ${passage.text}`).join(' ')).join(' ');
    const terms = words(`${heading} ${text}`).filter((word) => word.length > 5);
    const shared = terms.filter((word) => original.includes(word.slice(0, 5))).length / terms.length;
    const copied = runs(text, 12).find((run) => original.includes(run));
    return shared < 0.25 || copied ? [`${pub} ${para}: ${copied ?? shared}`] : [];
  });
  expect(faults).toEqual([]);
});
