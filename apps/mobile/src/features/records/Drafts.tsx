import { formatDateTime } from '@ca/core/dates';
import { draftTable } from '@ca/core/store/drafts';
import type { Store } from '@ca/core/store/store';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useContext, useState } from 'react';
import { TopScreenContext, useGo } from '../../navigation/go';
import { useQuery } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Rows } from '../../ui/Card';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

/** At the top of an editor that started from a draft. */
export function DraftBanner({ form }: { form: { resumedFrom?: number; discard(): Promise<void> } }) {
  const { ask } = usePrompts();
  if (form.resumedFrom === undefined) return null;
  async function discard() {
    const question = { title: 'Discard the draft?', text: 'What you typed and did not save will be lost.' };
    if (await ask({ ...question, answers: { discard: 'Discard draft' }, destructive: true })) await form.discard();
  }
  return (
    <Banner
      icon={PencilLine}
      text={`Draft from ${formatDateTime(form.resumedFrom)}, not yet saved.`}
      action={{ label: 'Discard', onPress: discard }}
    />
  );
}

const newestFirst = (store: Store) => [...store.rows(draftTable)].sort(([, a], [, b]) => b.savedAt - a.savedAt);

/** Offers drafts back. It is quiet while a screen is open, since that may be the draft's own editor. */
export function DraftsNotice() {
  return useContext(TopScreenContext) ? null : <Offer />;
}

function Offer() {
  const go = useGo();
  const drafts = useQuery([draftTable], newestFirst);
  const [listing, setListing] = useState(false);
  const newest = drafts[0]?.[1];
  if (!newest) return null;
  if (drafts.length === 1) {
    const resume = () => go.open(newest.screen.name, newest.screen.params);
    return (
      <Banner icon={PencilLine} text={`Unsaved draft: ${newest.label}`} action={{ label: 'Resume', onPress: resume }} />
    );
  }
  return (
    <>
      <Banner
        icon={PencilLine}
        text={`${drafts.length} unsaved drafts`}
        action={{ label: 'Show', name: 'Show drafts', onPress: () => setListing(true) }}
      />
      {listing && (
        <Sheet title="Unsaved drafts" onClose={() => setListing(false)}>
          <Rows>
            {drafts.map(([key, { label, savedAt, screen }]) => (
              <Row
                key={key}
                title={label}
                detail={formatDateTime(savedAt)}
                onPress={() => go.open(screen.name, screen.params)}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
