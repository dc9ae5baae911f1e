import { COLOURS, type Mark, PAGE, type Page, svgPath, type TextMark } from '@ca/core/documents/print/page';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Image, Path, Text } from 'react-native-svg';
import { toBase64 } from '../../platform/base64';
import { PAGE_FONTS } from './printer';

/** Joined and right-to-left text is drawn from the PDF's glyphs, since SVG text on phones does not shape it. */
function outlineOf({ x, y, size, glyphs = [] }: TextMark): string {
  const paths = glyphs.map((placed) =>
    placed.glyph
      .getScaledPath(size)
      .transform(1, 0, 0, -1, x + placed.x * size, y - placed.y * size)
      .toSVG(),
  );
  return paths.join('');
}

function MarkView({ mark }: { mark: Mark }) {
  if (mark.type === 'shape') {
    const { fill = 'none', stroke, weight = 0.75 } = mark;
    return <Path d={svgPath(mark)} fill={fill} fillRule="evenodd" stroke={stroke} strokeWidth={weight} />;
  }
  if (mark.type === 'image') {
    const { format, bytes } = mark.picture;
    const uri = `data:image/${format === 'jpg' ? 'jpeg' : format};base64,${toBase64(bytes)}`;
    return <Image x={mark.x} width={mark.width} height={mark.height} href={{ uri }} />;
  }
  if (mark.glyphs) return <Path d={outlineOf(mark)} fill={COLOURS.ink} />;
  const family = mark.face === 'bold' ? PAGE_FONTS.bold : PAGE_FONTS.regular;
  return (
    <Text x={mark.x} y={mark.y} fontSize={mark.size} fontFamily={family} fill={COLOURS.ink}>
      {/* SVG would drop leading and repeated spaces, and shift the rest of the line. */}
      {mark.text.replace(/^ | (?= )/g, '\u00A0')}
    </Text>
  );
}

const readAloud = ({ bands }: Page) =>
  bands.map(({ marks }) => marks.map((mark) => (mark.type === 'text' ? mark.text : '')).join('')).join(' ');

/** One page as the PDF has it. Paper is white by night too. */
export const PageView = memo(function PageView({ page, width }: { page: Page; width: number }) {
  const height = (width * PAGE.height) / PAGE.width;
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${page.number}. ${readAloud(page)}`}
      style={{ width, height, backgroundColor: COLOURS.paper, boxShadow: '0 1px 4px #00000033' }}
    >
      <Svg width={width} height={height} viewBox={`${-PAGE.margin} 0 ${PAGE.width} ${PAGE.height}`}>
        {page.bands.map(({ top, marks }) => (
          <G key={top} transform={`translate(0 ${top})`}>
            {marks.map((mark, index) => (
              // biome-ignore lint/suspicious/noArrayIndexKey: marks have no identity and never move
              <MarkView key={index} mark={mark} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
});
