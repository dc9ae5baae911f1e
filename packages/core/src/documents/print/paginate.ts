import type { DocumentModel, Part } from '../model';
import type { Fonts } from './fonts';
import { type Band, type Layout, PAGE, PARAGRAPH_GAP, SIZES } from './page';
import { type Slice, slicesOf, textSlices } from './slices';
import { Typesetter } from './typesetter';

const BOTTOM = PAGE.height - PAGE.margin;
const BANNER_TOP = 36;
const NUMBER_TOP = 730;

/** For each slice, the room that it needs together with those that it is kept with. */
function roomNeeded(slices: Slice[]): number[] {
  const needed = slices.map((slice) => (slice.gap ?? 0) + slice.height);
  for (let index = slices.length - 2; index >= 0; index--) {
    if (slices[index]?.keepWithNext) needed[index] = (needed[index] ?? 0) + (needed[index + 1] ?? 0);
  }
  return needed;
}

function layOutPart(setter: Typesetter, model: DocumentModel, part: Part, layout: Layout): void {
  const centred = (text: string | undefined, bold: boolean, size = SIZES.body) =>
    text ? textSlices(setter, [{ text, bold }], { align: 'centre', size }) : [];
  const banner = centred(model.marking, true);
  const notice = centred(model.notice, false, SIZES.small);
  const runningTitle = part.runningTitle ? textSlices(setter, [{ text: part.runningTitle, bold: true }], {}) : [];
  const firstPage = layout.pages.length;
  let bands: Band[] = [];
  let y = 0;
  let top = 0;

  function stack(slices: Slice[], from = y) {
    y = from;
    for (const { marks, height } of slices) {
      bands.push({ top: y, marks });
      y += height;
    }
  }
  const footers: (() => void)[] = [];
  function newPage() {
    const index = layout.pages.length - firstPage;
    const page = { number: `${part.pagePrefix ?? ''}${index + 1}`, bands: [] };
    layout.pages.push(page);
    bands = page.bands;
    stack([...banner, ...notice], BANNER_TOP);
    stack(index > 0 ? runningTitle : [], PAGE.margin);
    if (y > PAGE.margin) y += PARAGRAPH_GAP;
    top = y;
    // Drawn last, so that the text is stored in reading order.
    footers.push(() => {
      bands = page.bands;
      stack([...centred(page.number, false), ...banner], NUMBER_TOP);
    });
  }

  newPage();
  const slices = part.blocks.flatMap((block) => slicesOf(setter, block));
  const needed = roomNeeded(slices);
  for (const [index, slice] of slices.entries()) {
    const together = needed[index] ?? 0;
    const startsGroup = !slices[index - 1]?.keepWithNext && together <= BOTTOM - top;
    if (y > top && y + (startsGroup ? together : (slice.gap ?? 0) + slice.height) > BOTTOM) {
      newPage();
      stack(slice.header ?? []);
    }
    if (slice.anchor) layout.anchors.set(slice.anchor, layout.pages.length - 1);
    stack([slice], y > top ? y + (slice.gap ?? 0) : y);
  }
  for (const draw of footers) draw();
}

/** The pages that both the preview and the PDF draw. */
export function layOut(model: DocumentModel, fonts: Fonts): Layout {
  const setter = new Typesetter(fonts);
  const layout: Layout = { pages: [], anchors: new Map(), unprintable: [] };
  for (const part of model.parts) layOutPart(setter, model, part, layout);
  return { ...layout, unprintable: [...setter.unprintable] };
}
