import { UserError } from '../../errors';
import { plainDigits } from '../../text';

type DecimalMark = '.' | ',';

const FORMS = {
  '.': /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+|(?=\.\d))(\.\d*)?$|^[+-]?\d+(\.\d+)?e[+-]?\d+$/i,
  ',': /^[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+|(?=,\d))(,\d*)?$|^[+-]?\d+(,\d+)?e[+-]?\d+$/i,
};

function readWith(typed: string, mark: DecimalMark): number | null {
  const text = typed.replace('−', '-').replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  if (!FORMS[mark].test(text)) return null;
  const value = Number(text.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** `12,5`, `12.5` and `1 250` need no mark. `1,250` does, and is refused without one. */
export function readNumber(typed: string, mark?: DecimalMark): number {
  if (/^\d{1,15}$/.test(typed)) return Number(typed);
  const text = plainDigits(typed.slice(0, 41)).trim();
  const [point, comma] = [readWith(text, '.'), readWith(text, ',')];
  const value = point ?? comma;
  if (value === null || typed.length > 40) throw new UserError(`“${typed.slice(0, 40)}” is not a number.`);
  if (comma === null || comma === value) return value;
  if (mark) return mark === '.' ? value : comma;
  throw new UserError(`“${text}” could be ${point} or ${comma}. Write it without a thousands separator.`);
}
