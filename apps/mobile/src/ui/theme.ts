import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { isPhone } from '../platform/form-factor';

const day = {
  night: false,
  background: '#F5F4EF',
  surface: '#FFFFFF',
  well: '#EAE9E1',
  text: '#1B1F1A',
  muted: '#586054',
  line: '#DFDED4',
  /** The edge of a control, which must be visible in sunlight. */
  edge: '#8A9083',
  accent: '#3B5A2C',
  accentTint: '#E3EBD9',
  accentMid: '#B4CB9C',
  onAccent: '#FFFFFF',
  warning: '#7A4F00',
  warningTint: '#FBEFD0',
  danger: '#A3271F',
  dangerTint: '#FBE3E0',
  info: '#1F5675',
  infoTint: '#DDEBF4',
  scrim: '#11140F99',
};

export type Theme = typeof day;

const night: Theme = {
  night: true,
  background: '#11140F',
  surface: '#1B2018',
  well: '#232920',
  text: '#E9ECE3',
  muted: '#A3AB9B',
  line: '#2F362B',
  edge: '#6B7463',
  accent: '#A9CB8A',
  accentTint: '#2A3A20',
  accentMid: '#46632F',
  onAccent: '#11140F',
  warning: '#EBC06A',
  warningTint: '#3A2E12',
  danger: '#F4A29A',
  dangerTint: '#43201C',
  info: '#93C6E4',
  infoTint: '#18303E',
  scrim: '#000000B3',
};

export const themes = { day, night };
export const ThemeContext = createContext(day);
export const useTheme = () => useContext(ThemeContext);

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger' | 'info';

/** A tone's text colour and the tint that it sits on. */
export function toneColours(theme: Theme, tone: Tone) {
  return tone === 'neutral' ? { ink: theme.muted, tint: theme.well } : { ink: theme[tone], tint: theme[`${tone}Tint`] };
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const radius = { s: 8, m: 12, l: 16, round: 999 };
export const TOUCH = 48;
export const READING_WIDTH = 760;
/** Of a list that has a record open beside it. */
export const LIST_WIDTH = 420;

/** From 900 points the tabs become a rail and a detail opens beside its list. */
export const useWide = () => useWindowDimensions().width >= 900 && !isPhone;

/** Builds a style sheet once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  return { day: StyleSheet.create(build(day)), night: StyleSheet.create(build(night)) };
}

export const useStyles = <Styles>(sheets: Record<'day' | 'night', Styles>) =>
  sheets[useTheme().night ? 'night' : 'day'];
