import { joinPresent } from '../text';
import { type Block, type DocumentModel, hasHeader, spansOf } from './model';

function textOf(block: Block): string {
  switch (block.type) {
    case 'heading':
      return block.text;
    case 'paragraph':
      return spansOf(block)
        .map((span) => span.text)
        .join('')
        .replace(/^\n+/, '')
        .replace(/^(?=.)/gm, '  '.repeat(block.level ?? 0));
    case 'bullets':
      return block.items.map((item) => `- ${item}`).join('\n');
    case 'table': {
      if (!hasHeader(block)) return block.rows.map((row) => row.join(': ')).join('\n');
      const rows = [block.columns.map((column) => column.title), ...block.rows];
      return rows.map((row) => row.join(' | ').replaceAll('\n', '; ')).join('\n');
    }
    case 'image':
    case 'sketch':
      return `[${joinPresent(['Picture not shown', block.caption], ': ')}]`;
  }
}

/** For chat, e-mail and message systems. Lines are not wrapped, and there are no pages. */
export function plainText({ marking, notice, parts }: DocumentModel): string {
  const blocks = parts.flatMap((part) => part.blocks.map(textOf));
  return `${joinPresent([joinPresent([marking, notice], '\n'), ...blocks, marking], '\n\n')}\n`;
}
