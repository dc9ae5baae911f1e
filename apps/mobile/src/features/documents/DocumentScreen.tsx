import { markFinal } from '@ca/core/documents/final';
import { DOCUMENT_FORMS } from '@ca/core/documents/records';
import { distinctSources, orderedSections, sourcesOf } from '@ca/core/documents/sections';
import Eye from 'lucide-react-native/icons/eye';
import FileInput from 'lucide-react-native/icons/file-input';
import { useMemo, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { useRecord, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Detail } from '../records';
import { Photo } from '../sites';
import { Annex } from './Annex';
import { Body } from './Body';
import { type Doc, useAccess } from './hooks';
import { InsertIntoAnnex } from './InsertIntoAnnex';
import { Sources } from './Sources';
import { StatusBanners } from './Status';

export function DocumentScreen({ id, section }: { id: string; section?: string }) {
  const go = useGo();
  const doc = useRecord('document', id);
  if (doc?.form === 'annexK') return <Annex annex={doc} section={section} />;
  return (
    <Detail
      kind="document"
      id={id}
      title={doc && DOCUMENT_FORMS[doc.form]}
      onEdit={doc?.status === 'draft' ? () => go.to('editDocument', { id }) : undefined}
      footer={
        <Button kind="primary" icon={Eye} label="Preview and export" onPress={() => go.to('previewDocument', { id })} />
      }
    >
      {(found) => <TitledSections doc={found} />}
    </Detail>
  );
}

function TitledSections({ doc }: { doc: Doc }) {
  const store = useStore();
  const { editable } = useAccess(doc);
  const commit = useCommit();
  const [inserting, setInserting] = useState(false);
  const sections = orderedSections(doc);
  const sources = useMemo(() => distinctSources(sourcesOf(doc)), [doc]);
  const text = sections.flatMap(({ body }) => body || []).join('\n\n');
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {doc.title}
      </Text>
      {doc.form === 'report' && editable && (
        <Banner
          text="Every page says DRAFT until it is final."
          action={{ label: 'Mark final', onPress: () => commit((tx) => markFinal(tx, doc.id)) }}
        />
      )}
      <StatusBanners doc={doc} />
      {sections.map(({ key, heading, body }) =>
        heading ? (
          <Section key={key} title={heading}>
            <Body text={body || 'None.'} />
          </Section>
        ) : (
          <Body key={key} text={body} />
        ),
      )}
      {doc.photos.map((photo) => (
        <Photo key={photo.id} photo={photo} of={doc} />
      ))}
      {doc.form === 'note' && text !== '' && (
        <Button icon={FileInput} label="Insert into Annex K" onPress={() => setInserting(true)} />
      )}
      <Sources sources={sources} />
      {inserting && (
        <InsertIntoAnnex
          text={text}
          sources={[doc, ...sources.flatMap((source) => store.find(source) ?? [])]}
          onClose={() => setInserting(false)}
        />
      )}
    </>
  );
}
