import type { DocumentModel } from '@ca/core/documents/model';
import { plainText } from '@ca/core/documents/plain-text';
import { fileName } from '@ca/core/text';
import { setStringAsync } from 'expo-clipboard';
import { saveFile } from '../../platform/files';
import { usePrompts } from '../../ui/Prompts';
import { loadPrinter } from './printer';

export type ExportFormat = 'pdf' | 'docx' | 'txt' | 'copy';

const WORD_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const NAMED = 12;

export function unprintableNotice(characters: string[]): string | undefined {
  if (characters.length === 0) return undefined;
  const some = characters.slice(0, NAMED).join(' ') + (characters.length > NAMED ? ' and others' : '');
  return `The PDF’s fonts lack ${some}. Each prints as a box. Word and plain text keep them.`;
}

/** Makes the file on this device and hands it to the share sheet or the browser's downloads. */
export function useExport() {
  const { ask, toast } = usePrompts();
  return async (model: DocumentModel, format: ExportFormat): Promise<void> => {
    const save = (mime: string, content: Uint8Array) =>
      saveFile({ name: fileName(model.title, format), mime, content });
    switch (format) {
      case 'pdf': {
        const printer = await loadPrinter();
        const text = unprintableNotice(printer.layOut(model).unprintable);
        const title = 'Some characters cannot be printed';
        if (text && !(await ask({ title, text, answers: { export: 'Export with boxes' } }))) return;
        return save('application/pdf', await printer.pdf(model));
      }
      case 'docx': {
        const { writeWord } = await import('@ca/core/documents/word/word');
        return save(WORD_TYPE, await writeWord(model));
      }
      case 'txt':
        return save('text/plain', new TextEncoder().encode(plainText(model)));
      case 'copy': {
        const copied = await setStringAsync(plainText(model));
        toast(copied ? { text: 'Copied as plain text' } : { text: 'Could not copy. Export it as text.', failed: true });
      }
    }
  };
}
