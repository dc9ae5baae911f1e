import { UserError } from '../../errors';

export type DecimalMark = '.' | ',';

const FORMS = {
  '.': /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+|(?=\.\d))(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+|(?=,\d))(,\d*)?(e[+-]?\d+)?$/i,
};

function readWith(typed: string, mark: DecimalMark): number | null {
  const text = typed.replace('−', '-').replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  if (!FORMS[mark].test(text)) return null;
  const value = Number(text.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** The mark that these cells prove, if they prove just one. */
export function decimalMarkOf(cells: readonly string[]): DecimalMark | null {
  const proves = (mark: DecimalMark, other: DecimalMark) =>
    cells.some((cell) => readWith(cell, mark) !== null && readWith(cell, other) === null);
  const point = proves('.', ',');
  if (point === proves(',', '.')) return null;
  return point ? '.' : ',';
}

/** `12,5`, `12.5` and `1 250` need no mark. `1,250` does, and is refused without one. */
export function readNumber(text: string, mark: DecimalMark | null = null): number {
  const [point, comma] = [readWith(text.trim(), '.'), readWith(text.trim(), ',')];
  if (point === null || comma === null || point === comma) {
    const value = point ?? comma;
    if (value === null) throw new UserError(`“${text.slice(0, 40)}” is not a number.`);
    return value;
  }
  if (mark) return mark === '.' ? point : comma;
  throw new UserError(`“${text}” could be ${point} or ${comma}. Write it without a thousands separator.`);
}
