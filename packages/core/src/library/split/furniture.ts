import { CHAPTER, PART } from './headings';
import type { Line } from './lines';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const DATE = `(?:\\d{1,2} )?${MONTH} ?(\\d{4})`;
const DESIGNATION =
  '(ADP|ADRP|FM|ATP|ATTP|TC|TM|GTA|STP|AR|DA PAM|JP|AJP|DODD|DODI|MCDP|MCWP|MCTP|MCRP|NWP|NTTP|AFDP)[ _-]?(\\d+(?:[-–.]\\d+)*)';
const PAGE_NUMBER =
  '(?:page )?(?:\\d{1,4}(?: of \\d+)?|[ivxl]{1,6}|(?:[A-Z]|\\d{1,2}|glossary|references|index|source notes)-\\d+)';
const CHANGE = '(?:, C\\d+| \\(INCL C\\d+\\))?';

const NAMED = new RegExp(`^${DESIGNATION}(?![\\d.])`, 'i');
const DATED = new RegExp(`(?:^| )${DATE}$`, 'i');
const FOOTER = new RegExp(`^(?:(?:${DESIGNATION}${CHANGE}|${DATE}|${PAGE_NUMBER})(?: |$)){1,3}$`, 'i');
const FILLER =
  /^this page (?:is )?intentionally left blank\.?$|(?:\. ?){6}|^\[(?:classification|page number)\]$|^—[A-Z]—$/i;

const COVER_LINES = 12;

/** The number and year on a publication's cover, or else in its file's name. */
export function identify(lines: readonly Line[], fileName: string): { designation?: string; year?: number } {
  const cover = lines.slice(0, COVER_LINES).map((line) => line.text);
  // A short line only: a note that opens by citing a manual is not that manual.
  const [, series, number] =
    [...cover.filter((text) => text.length < 32), fileName.replace(/\.[a-z]+$/i, '')]
      .map((text) => NAMED.exec(text))
      .find(Boolean) ?? [];
  const year = cover.map((text) => DATED.exec(text)?.[1]).find(Boolean);
  return {
    designation: series && `${series.toUpperCase()} ${number?.replaceAll('–', '-')}`,
    year: year ? Number(year) : undefined,
  };
}

/** Drops page footers, the running heads beside them, and contents lines. */
export function withoutFurniture(lines: readonly Line[], designation = ''): Line[] {
  const couldBeFooter = lines.map(({ text }) => text.length < 60 && FOOTER.test(text));
  const names = ({ text }: Line) => designation !== '' && text.includes(designation);
  // A bare number or date is a table's cell unless the publication's name stands next to it, or it ends a page.
  const footer = lines.map((line, at) => {
    if (!couldBeFooter[at]) return false;
    const atEdge = line.page !== lines[at - 1]?.page || line.page !== lines[at + 1]?.page;
    const named = (other: number) => couldBeFooter[other] && names(lines[other] as Line);
    const bold = Boolean(line.bold);
    return atEdge || named(at) || named(at - 1) || named(at + 1) || (bold && (named(at - 2) || named(at + 2)));
  });

  const topOfPage = (at: number) => footer[at - 1] || lines[at]?.page !== lines[at - 1]?.page;
  const mayBeHead = (line: Line, at: number) =>
    !footer[at] && !line.level && topOfPage(at) && line.text.length < 80 && !/[.:;,]$/.test(line.text);
  const heads = new Map<string, number>();
  for (const { text } of lines.filter(mayBeHead)) heads.set(text, (heads.get(text) ?? 0) + 1);
  const begun = new Set<string>();
  function runningHead(line: Line, at: number): boolean {
    if (!mayBeHead(line, at)) return false;
    if (!CHAPTER.test(line.text) && !PART.test(line.text)) return (heads.get(line.text) ?? 0) > 1;
    // The first "Chapter 2" is the chapter's own heading, unless the file marks its headings.
    const repeated = begun.has(line.text) || Boolean(line.bold);
    begun.add(line.text);
    return repeated;
  }

  return lines.filter((line, at) => !footer[at] && !runningHead(line, at) && !FILLER.test(line.text));
}
