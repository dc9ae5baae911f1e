import { UserError } from '../errors';
import { checkCount, checkNesting, LIMITS } from './limits';

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'"\\,[]{}'].map((sign) =>
  sign.charCodeAt(0),
);

/** Call before `JSON.parse`, which builds whatever it is given: a gigabyte, from 50 MB of brackets. */
export function checkJson(text: string, mostValues = LIMITS.pieces): void {
  let depth = 0;
  let values = 0;
  let quoted = false;
  for (let at = 0; at < text.length && values <= mostValues; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) quoted = !quoted;
    else if (quoted) at += code === BACKSLASH ? 1 : 0;
    else if (code === COMMA) values += 1;
    else if (code === CLOSE_LIST || code === CLOSE_OBJECT) depth -= 1;
    else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      values += 1;
      checkNesting(++depth);
    }
  }
  checkCount(values, 'values', mostValues);
}

export function parseJson(text: string): unknown {
  checkJson(text);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UserError(`This file is not valid JSON: ${(cause as Error).message}`, { cause });
  }
}
