import { EMPTY_DRAFT } from '@ca/core/assistant/draft';
import type { Target } from '@ca/core/assistant/records';
import { findParagraph } from '@ca/core/documents/annex/paragraphs';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useAction } from '../../state/action';
import { useRecord } from '../../state/store';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { AttachSheet } from './Attach';
import { useAccess } from './access';
import { Composer } from './Composer';
import { useMessageDraft } from './draft';

const TITLE = 'Draft with AI';

export function DraftWithAi({ documentId, section }: { documentId: string; section: string }) {
  const annex = useRecord('document', documentId);
  const paragraph = annex && findParagraph(annex, section);
  if (paragraph) return <Drafter target={{ documentId, section, name: paragraph.name, hint: paragraph.hint }} />;
  return (
    <Screen title={TITLE}>
      <EmptyState icon={FileText} title="No such paragraph" text="Open an annex under Documents and choose one." />
    </Screen>
  );
}

function Drafter({ target }: { target: Target }) {
  const go = useGo();
  const access = useAccess();
  const { run, error } = useAction();
  const text = `Draft ${target.name} from what is attached.`;
  const draft = useMessageDraft(`${target.documentId}/${target.section}`, { ...EMPTY_DRAFT, text });
  const [attaching, setAttaching] = useState(false);
  const onStarted = (id: string) => go.replace('thread', { id });
  return (
    <Screen title={TITLE} error={error} footer={<Composer {...{ draft, access, target, onStarted }} />}>
      <Card>
        <Text role="heading" aria-level={2} variant="heading">
          {target.name}
        </Text>
        <Text ink="muted">{target.hint}</Text>
      </Card>
      <Text>
        Choose what to write it from. You read the draft first, and it enters the annex only when you insert it.
      </Text>
      <Button icon={Paperclip} label="Choose records" onPress={() => setAttaching(true)} />
      {attaching && <AttachSheet draft={draft} run={run} onClose={() => setAttaching(false)} />}
    </Screen>
  );
}
