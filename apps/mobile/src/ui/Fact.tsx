import { type Glyph, Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

/** One line of a detail screen's header, such as a time or a grid. Nothing, when there is no text. */
export function Fact({ icon, text }: { icon: Glyph; text: string | null | undefined }) {
  if (!text) return null;
  return (
    <Inline>
      <Icon glyph={icon} ink="muted" size={18} />
      <Text grow selectable>
        {text}
      </Text>
    </Inline>
  );
}
