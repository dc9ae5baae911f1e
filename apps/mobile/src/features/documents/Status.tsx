import { SAMPLE_NOTICE } from '@ca/core/documents/build';
import { overtakenParts } from '@ca/core/documents/final';
import { holdsSample } from '@ca/core/documents/sections';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { useGo } from '../../navigation/go';
import { useSelect, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { usePrompts } from '../../ui/Prompts';
import { type Doc, useAccess, useSetStatus } from './hooks';

/** Says that a document is final, or not all real. */
export function StatusBanners({ doc }: { doc: Doc }) {
  const store = useStore();
  const go = useGo();
  const { toast } = usePrompts();
  const { mayWrite } = useAccess(doc);
  const setStatus = useSetStatus(doc);
  const fictional = useSelect((store) => holdsSample(store, doc));
  const overtaken = useMemo(() => overtakenParts(store, doc).length > 0, [store, doc]);

  async function onPress() {
    if (!(await setStatus('draft')) || !overtaken) return;
    const action = { label: 'Compare', onPress: () => go.to('conflicts') };
    toast({ text: 'The final wording is kept under Conflicts.', action });
  }
  const reopen = { label: 'Reopen', name: 'Reopen as a draft', onPress };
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
      {overtaken && <Banner tone="warning" text="An edit arrived after it was marked final. It shows once reopened." />}
      {doc.sample && <Banner text="Fictional. It is removed with the sample, whatever you write in it." />}
      {fictional && !doc.sample && <Banner tone="warning" text={`Every page is marked “${SAMPLE_NOTICE}”.`} />}
    </>
  );
}
