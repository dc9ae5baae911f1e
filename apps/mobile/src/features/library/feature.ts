import type { Feature } from '../../navigation/feature';
import { LibraryProvider } from './LibraryProvider';
import { LibraryScreen } from './LibraryScreen';
import { PassageScreen } from './PassageScreen';

declare module '../../navigation/feature' {
  interface Screens {
    library: object;
    passage: { id: string };
  }
}

export const library: Feature = {
  Provider: LibraryProvider,
  screens: {
    library: { path: 'library', component: LibraryScreen, pane: 'assistant' },
    passage: { path: 'library/passage/:id', component: PassageScreen, pane: 'assistant' },
  },
};
