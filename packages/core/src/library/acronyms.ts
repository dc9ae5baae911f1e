export type Acronym = [short: string, long: string];

const SHORT = '[A-Z][A-Z\\d]*(?:[-/&][A-Z\\d]+)*';
const IN_BRACKETS = new RegExp(`\\((?:known as |also called )?(${SHORT})s?\\)`, 'g');
const ENTRY = /^([^:\n]{2,90}): /;
const ALSO_CALLED = new RegExp(`Also called (${SHORT})\\b`);
const LINKING = /^(?:and|of|or|the|to|for|in|on|may|as|by) /;
const ONLY_SHORT = new RegExp(`^${SHORT}$`);

/** The fewest words at the end of `text` that hold the acronym's letters in order, the first one starting a word. */
function spelledOut(short: string, text: string): string | undefined {
  const letters = short.toLowerCase().match(/[a-z]/g) ?? [];
  const before = text.split(/[.;:()\n•]/).at(-1) ?? '';
  const starts = [...before.matchAll(/[A-Za-z’']+/g)].slice(-letters.length - 4).reverse();
  const fits = (initialsOnly: boolean) =>
    starts.find(({ index }) => {
      const candidate = before.slice(index).toLowerCase();
      const searched = initialsOnly ? (candidate.match(/(?<![a-z’'])[a-z]/g) ?? []).join('') : candidate;
      let at = 0;
      const holds = (letter: string) => {
        at = searched.indexOf(letter, at) + 1;
        return at > 0;
      };
      return !LINKING.test(candidate) && searched.startsWith(letters[0] ?? '') && letters.every(holds);
    });
  const start = fits(true) ?? fits(false);
  return start && before.slice(start.index).trim();
}

/** The acronyms that a text defines: "host nation (HN)", "HN: host nation", or an entry with "Also called HN". */
export function acronymsIn(text: string): Acronym[] {
  const found: [string, string | undefined][] = [];
  for (const { 1: short = '', index } of text.matchAll(IN_BRACKETS)) {
    found.push([short, spelledOut(short, text.slice(Math.max(0, index - 160), index))]);
  }
  const [opening, term = ''] = ENTRY.exec(text) ?? [];
  if (opening) {
    const rest = text.slice(opening.length);
    const called = ALSO_CALLED.exec(rest)?.[1];
    if (called) found.push([called, term]);
    else if (ONLY_SHORT.test(term) && rest.length < 160) {
      const meanings = rest.split(/[,;] /).map((meaning) => spelledOut(term, meaning));
      for (const long of meanings.some(Boolean) ? meanings : [spelledOut(term, rest)]) found.push([term, long]);
    }
  }
  return found.flatMap(([short, long]) =>
    long && short.length > 1 && long.length > short.length ? [[short, long]] : [],
  );
}
