import { forDisplay } from '@ca/core/direction';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { font } from './fonts';
import { themedStyles, useStyles } from './theme';

export const typeScale = StyleSheet.create({
  display: { fontFamily: font.bold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8 },
  title: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: font.semibold, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
});

const INKS = ['text', 'muted', 'accent', 'onAccent', 'warning', 'danger', 'info'] as const;
export type Ink = (typeof INKS)[number];

const inks = themedStyles((theme) => Object.fromEntries(INKS.map((ink) => [ink, { color: theme[ink] }])));

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  ink?: Ink;
  centred?: boolean;
  /** Takes the rest of a row, and wraps instead of pushing its neighbours out. */
  grow?: boolean;
  /** Digits of equal width, for columns and counters. */
  figures?: boolean;
}

export function Text({ variant = 'body', ink = 'text', centred, grow, figures, style, children, ...rest }: Props) {
  const colour = useStyles(inks)[ink];
  const options = [centred && styles.centred, grow && styles.grow, figures && styles.figures];
  return (
    <NativeText {...rest} style={[styles.base, typeScale[variant], colour, options, style]}>
      {typeof children === 'string' ? forDisplay(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // Left, so that an Arabic name stays beside its avatar.
  base: { textAlign: 'left' },
  centred: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
  figures: { fontVariant: ['tabular-nums'] },
});
