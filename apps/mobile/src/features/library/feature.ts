import type { Feature } from '../../navigation/feature';
import { LibraryProvider } from './LibraryProvider';
import { LibraryScreen } from './LibraryScreen';
import { PassageScreen } from './PassageScreen';
import { Publications } from './Publications';

declare module '../../navigation/feature' {
  interface Screens {
    library: object;
    publications: object;
    passage: { id: string };
  }
}

export const library: Feature = {
  Provider: LibraryProvider,
  screens: {
    library: { path: 'library', component: LibraryScreen, pane: 'assistant' },
    publications: { path: 'library/publications', component: Publications, pane: 'assistant' },
    passage: { path: 'library/passage/:id', component: PassageScreen, pane: 'assistant' },
  },
};
