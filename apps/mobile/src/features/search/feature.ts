import type { Feature } from '../../navigation/feature';
import { IndexProvider } from './IndexProvider';
import { Search, SearchButton } from './Search';

declare module '../../navigation/feature' {
  interface Screens {
    search: object;
  }
}

export const search: Feature = {
  screens: { search: { path: 'search', component: Search, pane: 'engagements' } },
  HeaderItem: SearchButton,
  Provider: IndexProvider,
};
