import { SAMPLE_NOTICE } from '@ca/core/documents/build';
import { hasLateSections, reopen } from '@ca/core/documents/final';
import { holdsSample } from '@ca/core/documents/sections';
import { currentOf } from '@ca/core/sync/conflicts';
import { sameText } from '@ca/core/sync/version';
import Lock from 'lucide-react-native/icons/lock';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { useSelect } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { useConflicts } from '../sync';
import { type Doc, useAccess } from './hooks';

/** Says that a document is final, lacks an edit, or is not all real. */
export function StatusBanners({ doc }: { doc: Doc }) {
  const go = useGo();
  const { mayWrite } = useAccess(doc);
  const commit = useCommit();
  const fictional = useSelect((store) => holdsSample(store, doc));
  const conflicts = useConflicts().filter(({ id }) => id === doc.id);
  const setAside = useSelect((store) => conflicts.some((each) => !sameText(each.version, currentOf(store, each))));
  const compare = { label: 'Compare', onPress: () => go.to('conflicts') };
  const toDraft = { label: 'Reopen', name: 'Reopen as a draft', onPress: () => commit((tx) => reopen(tx, doc.id)) };
  return (
    <>
      {doc.status === 'final' && (
        <Banner
          tone="accent"
          icon={Lock}
          text="Final, so it cannot be edited."
          action={mayWrite ? toDraft : undefined}
        />
      )}
      {hasLateSections(doc) && <Banner tone="warning" text="A section arrived too late. It shows once reopened." />}
      {setAside && <Banner tone="warning" text="An edit of this document was set aside." action={compare} />}
      {doc.sample && <Banner text="Fictional. It is removed with the sample, whatever you write in it." />}
      {fictional && !doc.sample && <Banner tone="warning" text={`Every page is marked “${SAMPLE_NOTICE}”.`} />}
    </>
  );
}
