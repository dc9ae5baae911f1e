import { checkFileSize } from '@ca/core/interchange/limits';
import { pickFiles } from '../platform/files';

/** Asks for one file and reads it whole. Undefined when the user cancels. */
export async function pickAndRead() {
  const [file] = await pickFiles();
  if (!file) return undefined;
  try {
    checkFileSize(file.size);
    return { name: file.name, title: file.name.replace(/\.\w+$/, ''), bytes: await file.read() };
  } finally {
    file.release();
  }
}
