import { SAMPLE_NOTICE } from '@ca/core/documents/build';
import { hasLateSections } from '@ca/core/documents/final';
import { holdsSample } from '@ca/core/documents/sections';
import { conflictsOf, currentOf } from '@ca/core/sync/conflicts';
import { sameText } from '@ca/core/sync/version';
import Lock from 'lucide-react-native/icons/lock';
import { useGo } from '../../navigation/go';
import { useSelect } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { type Doc, useAccess, useSetStatus } from './hooks';

/** Says that a document is final, lacks an edit, or is not all real. */
export function StatusBanners({ doc }: { doc: Doc }) {
  const go = useGo();
  const { mayWrite } = useAccess(doc);
  const setStatus = useSetStatus(doc);
  const fictional = useSelect((store) => holdsSample(store, doc));
  const setAside = useSelect((store) =>
    conflictsOf(store).some((each) => each.id === doc.id && !sameText(each.version, currentOf(store, each))),
  );
  const compare = { label: 'Compare', onPress: () => go.to('conflicts') };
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
      {hasLateSections(doc) && <Banner tone="warning" text="A section arrived too late. It shows once reopened." />}
      {setAside && <Banner tone="warning" text="An edit of this document was set aside." action={compare} />}
      {doc.sample && <Banner text="Fictional. It is removed with the sample, whatever you write in it." />}
      {fictional && !doc.sample && <Banner tone="warning" text={`Every page is marked “${SAMPLE_NOTICE}”.`} />}
    </>
  );
}
