import { appendToAnnex, openAnnexes } from '@ca/core/documents/actions';
import { findParagraph, paragraphsOf } from '@ca/core/documents/annex/paragraphs';
import { sectionOf } from '@ca/core/documents/sections';
import type { Stored } from '@ca/core/records/catalog';
import { firstLine } from '@ca/core/text';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { useAction } from '../../state/action';
import { useQuery, useRecord, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Rows } from '../../ui/Card';
import { SelectField } from '../../ui/ChoiceField';
import { Icon } from '../../ui/Icon';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface Props {
  text: string;
  /** The records that it was written from. */
  sources?: readonly Stored[];
  /** The annex and paragraph to start with. */
  documentId?: string;
  section?: string;
  onClose(): void;
  onInserted?(place: { documentId: string; section: string }): void;
}

/** Appends text to the chosen paragraph, in a new annex if there is none. Render it only while it is open. */
export function InsertIntoAnnex({ text, sources = [], onClose, onInserted, ...start }: Props) {
  const store = useStore();
  const go = useGo();
  const { toast } = usePrompts();
  const { run, busy, error } = useAction();
  const annexes = useQuery(['document'], openAnnexes);
  const [chosenId, setChosenId] = useState(start.documentId);
  const [key, setKey] = useState(start.section);
  const annex = useRecord('document', chosenId ?? annexes[0]?.id);
  const paragraph = findParagraph(annex, key);
  const choices = Object.fromEntries([...annexes, ...(annex ? [annex] : [])].map(({ id, title }) => [id, title]));

  const insert = (section: string, name: string) =>
    run(async () => {
      const id = await store.transact((tx) => appendToAnnex(tx, { documentId: annex?.id, section, text, sources }));
      onClose();
      toast({ text: `Added to ${name}`, action: { label: 'Open', onPress: () => go.to('document', { id, section }) } });
      onInserted?.({ documentId: id, section });
    });

  return (
    <Sheet
      title="Insert into Annex K"
      onClose={onClose}
      footer={
        <>
          <Banner tone="danger" text={error} />
          {annex?.shared && (
            <Banner
              tone="warning"
              text="This annex is shared. Your team will read this text, even what came from private records."
            />
          )}
          {!annex?.sample && sources.some(({ sample }) => sample) && (
            <Banner tone="warning" text="This text comes from fictional sample records. Every page will say so." />
          )}
          <Text variant="small" ink="muted">
            {paragraph ? `Goes at the end of ${paragraph.name}.` : 'Choose a paragraph.'}
          </Text>
          <Button
            kind="primary"
            label={annex?.shared ? 'Insert and share' : 'Insert'}
            busy={busy}
            disabled={!paragraph}
            onPress={() => paragraph && insert(paragraph.key, paragraph.name)}
          />
        </>
      }
    >
      {Object.keys(choices).length > 1 ? (
        <SelectField label="Annex" options={choices} value={annex?.id} onChange={setChosenId} />
      ) : (
        <Text ink="muted">{annex?.title ?? 'There is no draft annex, so this starts one.'}</Text>
      )}
      <Rows>
        {paragraphsOf(annex).map((each) => (
          <Row
            key={each.key}
            title={each.name}
            detail={annex && firstLine(sectionOf(annex, each.key).body).slice(0, 120)}
            checked={each === paragraph}
            trailing={
              <Icon glyph={each === paragraph ? CircleCheck : Circle} ink={each === paragraph ? 'accent' : 'muted'} />
            }
            onPress={() => setKey(each.key)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
