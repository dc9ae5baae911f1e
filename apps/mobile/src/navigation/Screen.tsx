import { Page, type PageProps } from '../ui/Page';
import { useGo } from './go';

/** A page above the tabs, with its way back. */
export function Screen(props: PageProps) {
  return <Page onBack={useGo().back} {...props} />;
}
