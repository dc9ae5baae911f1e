import { formatDate } from '@ca/core/dates';
import { DOCUMENT_FORMS, DOCUMENT_STATUSES } from '@ca/core/documents/records';
import { joinPresent } from '@ca/core/text';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { useList } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Rows } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { RecordRow, SyncBadge, useMatches } from '../records';

const STARTS = [
  { title: 'Annex K', detail: 'The civil affairs annex to a plan or order', icon: FileText, screen: 'annexDetails' },
  {
    title: 'Report',
    detail: 'SITREP, estimate, crosswalk or continuity book, built from records',
    icon: FileText,
    screen: 'newReport',
  },
  { title: 'Note', detail: 'Anything else worth keeping', icon: StickyNote, screen: 'editDocument' },
] as const;

/** Fewer than this are quicker to scan than to search. */
const SEARCHABLE_FROM = 8;

export function DocumentList() {
  const go = useGo();
  const documents = useList('document');
  const [query, setQuery] = useState('');
  const [choosing, setChoosing] = useState(false);
  const add = { label: 'New', name: 'New document', icon: Plus, onPress: () => setChoosing(true) };
  const searchable = documents.length >= SEARCHABLE_FROM || query !== '';
  return (
    <>
      <List
        items={useMatches(documents, query)}
        action={add}
        header={searchable ? <SearchField label="Search documents" value={query} onChange={setQuery} /> : undefined}
        render={(doc) => (
          <RecordRow
            record={doc}
            icon={doc.form === 'note' ? StickyNote : FileText}
            detail={joinPresent([doc.annex?.headquarters || DOCUMENT_FORMS[doc.form], formatDate(doc.updatedAt)])}
            footer={
              <>
                {doc.form !== 'note' && (
                  <Badge label={DOCUMENT_STATUSES[doc.status]} tone={doc.status === 'final' ? 'accent' : 'info'} />
                )}
                <SyncBadge record={doc} />
              </>
            }
          />
        )}
        empty={
          documents.length > 0 ? (
            <Text ink="muted">No document matches that search.</Text>
          ) : (
            <EmptyState
              icon={FileText}
              title="No documents yet"
              text="Start an Annex K and fill it from your mission, findings and tasks. Notes and reports are kept here too."
              action={add}
            />
          )
        }
      />
      {choosing && (
        <Sheet title="New document" onClose={() => setChoosing(false)}>
          <Rows>
            {STARTS.map(({ screen, ...row }) => (
              <Row
                key={screen}
                {...row}
                onPress={() => {
                  setChoosing(false);
                  go.open(screen);
                }}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
