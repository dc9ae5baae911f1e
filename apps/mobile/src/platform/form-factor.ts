import { Dimensions } from 'react-native';

const { width, height } = Dimensions.get('screen');

/** A phone, which is never wide enough for two panes, as against a tablet. */
export const isPhone = Math.min(width, height) < 600;
