import { memo } from 'react';
import { type Glyph, Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { space, type Tone, themedStyles, toneColours, useStyles } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  /** Without its tint. */
  plain?: boolean;
}

/** A status in a word, so that colour is never the only sign. */
export const Badge = memo(function Badge({ label, tone = 'neutral', icon, plain }: Props) {
  const tinted = useStyles(sheets)[tone];
  const ink = tone === 'neutral' ? 'muted' : tone;
  const text = (
    <Text variant="caption" ink={ink} style={!plain && !icon && tinted}>
      {label}
    </Text>
  );
  // Lists hold dozens of badges, so one without an icon is a single view.
  if (!icon) return text;
  return (
    <Inline gap="xs" style={!plain && tinted}>
      <Icon glyph={icon} ink={ink} size={14} />
      {text}
    </Inline>
  );
});

const TONES: Tone[] = ['neutral', 'accent', 'warning', 'danger', 'info'];
const SHAPE = { paddingHorizontal: space.s, paddingVertical: 3, borderRadius: 6 };

const sheets = themedStyles((theme) =>
  Object.fromEntries(TONES.map((tone) => [tone, { ...SHAPE, backgroundColor: toneColours(theme, tone).tint }])),
);
