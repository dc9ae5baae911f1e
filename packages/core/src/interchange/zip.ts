import { type UnzipFileInfo, unzipSync } from 'fflate';
import { UserError } from '../errors';
import { checkCount, LIMITS, megabytes, OverLimit } from './limits';

export const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 9) < 9;

/** What one file may still unpack. The zips inside it draw on the same allowance. */
export const newAllowance = () => ({ bytes: LIMITS.unpackedBytes });
export type Allowance = ReturnType<typeof newAllowance>;

function unpack(bytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean) {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    if (cause instanceof UserError) throw cause;
    throw new UserError('This file is damaged, cut short or locked with a password.', { cause });
  }
}

export function listZip(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unpack(bytes, (entry) => {
    checkCount(entries.push(entry), 'files inside', LIMITS.zipEntries);
    return false;
  });
  return entries;
}

/** Sizes are checked before anything is inflated, and fflate writes no more than the size that an entry declares. */
export function unzip(bytes: Uint8Array, wanted: (name: string) => boolean, allowance = newAllowance()) {
  for (const { name, size, originalSize } of listZip(bytes)) {
    if (!wanted(name)) continue;
    if (size > originalSize * 1.1 + 1024) throw new UserError('This file is damaged: it misstates its own size.');
    allowance.bytes -= Math.max(size, originalSize);
  }
  if (allowance.bytes < 0) {
    throw new OverLimit(`This file unpacks to more than ${megabytes(LIMITS.unpackedBytes)}. Split it.`);
  }
  return unpack(bytes, ({ name }) => wanted(name));
}
