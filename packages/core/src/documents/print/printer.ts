import type { DocumentModel } from '../model';
import { Fonts } from './fonts';
import type { FontFiles, Layout } from './page';
import { layOut } from './paginate';
import { writePdf } from './pdf';

export type Printer = ReturnType<typeof createPrinter>;

/** Lays documents out and writes them as PDF. It brings large libraries, so the app loads it with `import()`. */
export function createPrinter(files: FontFiles) {
  const fonts = new Fonts(files);
  const layouts = new WeakMap<DocumentModel, Layout>();
  function pagesOf(model: DocumentModel): Layout {
    const layout = layouts.get(model) ?? layOut(model, fonts);
    layouts.set(model, layout);
    return layout;
  }
  return { layOut: pagesOf, pdf: (model: DocumentModel) => writePdf(model.title, pagesOf(model), fonts) };
}
