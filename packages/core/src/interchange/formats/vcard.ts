import { ensureString } from 'ensure-string';
import { UserError } from '../../errors';
import { parsePosition } from '../../geo/position';
import type { Steps } from '../../steps';
import { joinPresent } from '../../text';
import { type Item, LONG_TEXT, orSkip, pointAt, skip } from '../item';
import { checkCount, LIMITS } from '../limits';

interface Property {
  name: string;
  /** In upper case. */
  parameters: string;
  value: string;
}

const isQuotedPrintable = (parameters: string) => parameters.includes('QUOTED-PRINTABLE');

/** The colon that ends a property's name and parameters, which may hold quoted colons of their own. */
function colonIn(line: string): number {
  for (let at = 0, quoted = false; at < line.length; at++) {
    if (line[at] === '"') quoted = !quoted;
    else if (line[at] === ':' && !quoted) return at;
  }
  return -1;
}

/** Joins folded lines, and the soft breaks of version 2.1, which Android still writes and vCard libraries misread. */
function* propertiesOf(text: string): Generator<Property> {
  const lines = text.split('\n');
  for (let at = 0; at < lines.length; at++) {
    const pieces = [(lines[at] as string).trimStart()];
    const encoded = isQuotedPrintable(pieces[0]?.split(':', 1)[0]?.toUpperCase() ?? '');
    for (let next = lines[at + 1]; next !== undefined; next = lines[++at + 1]) {
      if (/^\s*(BEGIN|END):VCARD/i.test(next)) break;
      if (encoded && pieces.at(-1)?.endsWith('=')) pieces.push((pieces.pop() as string).slice(0, -1), next);
      else if (/^[ \t]/.test(next)) pieces.push(next.slice(1));
      else break;
    }
    const line = pieces.join('');
    const colon = colonIn(line);
    if (colon < 0 || colon > LIMITS.cellLength) continue;
    const [grouped = '', ...parameters] = line.slice(0, colon).toUpperCase().split(';');
    const name = grouped.slice(grouped.indexOf('.') + 1).trim();
    yield { name, parameters: parameters.join(';'), value: line.slice(colon + 1) };
  }
}

function decoded({ parameters, value }: Property): string {
  if (value.length > LIMITS.cellLength) throw new UserError(LONG_TEXT);
  if (!isQuotedPrintable(parameters)) return value;
  const encoding = /CHARSET=([\w-]+)/.exec(parameters)?.[1];
  // Split on a capture, so the odd pieces are the escaped bytes.
  const bytes = value
    .split(/=([0-9A-F]{2})/i)
    .flatMap((piece, at) => (at % 2 ? Number.parseInt(piece, 16) : [...new TextEncoder().encode(piece)]));
  try {
    return ensureString(Uint8Array.from(bytes), { encoding }).replaceAll('\r\n', '\n');
  } catch (cause) {
    throw new UserError(`Its text is in ${encoding}, which cannot be read.`, { cause });
  }
}

const unescaped = (text: string) => text.replace(/\\([nN,;:\\])/g, (_, sign) => (/n/i.test(sign) ? '\n' : sign)).trim();

function componentsOf(text: string): string[] {
  const components = [''];
  for (const [piece] of text.matchAll(/\\.|;|[^\\;]+/gs))
    components.push(piece === ';' ? '' : components.pop() + piece);
  return components.map(unescaped);
}

function readCard(card: Property[], where: string): Item {
  const preferredFirst = (a: Property, b: Property) => +b.parameters.includes('PREF') - +a.parameters.includes('PREF');
  const raw = (name: string) =>
    card
      .filter((each) => each.name === name)
      .sort(preferredFirst)
      .map(decoded);
  const all = (name: string) => [...new Set(raw(name).map(unescaped).filter(Boolean))];
  const parts = (name: string) => componentsOf(raw(name)[0] ?? '');
  const [family, given, middle, prefix, suffix] = parts('N');
  const [organisation, ...units] = parts('ORG');
  const [email, ...otherEmails] = all('EMAIL');
  const [geo] = all('GEO');
  return {
    where,
    person: true,
    name: all('FN')[0] ?? joinPresent([prefix, given, middle, family, suffix], ' '),
    geometry: geo ? pointAt(parsePosition(geo)) : null,
    details: {
      organisation: organisation ?? '',
      role: all('TITLE')[0] ?? all('ROLE')[0] ?? '',
      phone: all('TEL')
        .map((number) => number.replace(/^tel:/i, ''))
        .join('\n'),
      email: email ?? '',
      languages: all('LANG').join('\n'),
      place: joinPresent(parts('ADR'), ', ').replaceAll('\n', ', '),
      notes: all('NOTE').join('\n'),
    },
    other: Object.entries({
      Department: units,
      Nickname: all('NICKNAME'),
      'Other email': otherEmails,
      Website: all('URL'),
    })
      .map(([heading, values]): [string, string] => [heading, joinPresent(values, ', ')])
      .filter(([, value]) => value),
  };
}

/** For a card that cannot be read in full. */
const nameIn = (card: Property[]) =>
  card.find(({ name, parameters }) => name === 'FN' && !isQuotedPrintable(parameters))?.value ?? '';

/** Versions 2.1, 3.0 and 4.0. Photos are left behind. */
export function* readVCards(text: string): Steps<Item[]> {
  const items: Item[] = [];
  const where = () => `Card ${items.length + 1}`;
  let card: Property[] | null = null;
  const cutShort = () => items.push(skip(where(), 'The card is cut short.', nameIn(card ?? [])));
  let read = 0;
  for (const property of propertiesOf(text)) {
    read += property.name.length + property.parameters.length + property.value.length;
    if (property.name.endsWith('BEGIN')) {
      if (card) cutShort();
      card = [];
    } else if (property.name === 'END' && card) {
      const whole = card;
      items.push(orSkip(where(), nameIn(whole), () => readCard(whole, where())));
      card = null;
      yield read / text.length;
    } else if (card) checkCount(card.push(property), 'lines in one card', LIMITS.columns);
    checkCount(items.length, 'cards');
  }
  if (card) cutShort();
  return items;
}
