import { SAMPLE_NOTICE } from '@ca/core/documents/build';
import { holdsSample } from '@ca/core/documents/sections';
import Lock from 'lucide-react-native/icons/lock';
import { useSelect } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { type Doc, useAccess, useSetStatus } from './hooks';

/** Says that a document is final, or not all real. */
export function StatusBanners({ doc }: { doc: Doc }) {
  const { mayWrite } = useAccess(doc);
  const setStatus = useSetStatus(doc);
  const fictional = useSelect((store) => holdsSample(store, doc));
  const reopen = { label: 'Reopen', name: 'Reopen as a draft', onPress: () => setStatus('draft') };
  return (
    <>
      {doc.status === 'final' && (
        <Banner
          tone="accent"
          icon={Lock}
          text="Final, so it cannot be edited."
          action={mayWrite ? reopen : undefined}
        />
      )}
      {doc.status === 'draft' && doc.finalText !== null && (
        <Banner tone="warning" text="Its text changed after it was marked final, so it is a draft again." />
      )}
      {doc.sample && <Banner text="Fictional. It is removed with the sample, whatever you write in it." />}
      {fictional && !doc.sample && <Banner tone="warning" text={`Every page is marked “${SAMPLE_NOTICE}”.`} />}
    </>
  );
}
