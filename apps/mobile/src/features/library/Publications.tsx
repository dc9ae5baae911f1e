import type { ServerFile } from '@ca/core/accounts/schemas';
import { downloadServerFile } from '@ca/core/accounts/server-files';
import { type Publication, publicationTable, removePublication } from '@ca/core/library/publications';
import type { PublicationFile } from '@ca/core/library/reading';
import type { Watch } from '@ca/core/steps';
import type { Store } from '@ca/core/store/store';
import { count, joinPresent } from '@ca/core/text';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Screen } from '../../navigation/Screen';
import { pickFiles } from '../../platform/files';
import { usePdfReader } from '../../platform/pdf-reader';
import { useAction, useCommit } from '../../state/action';
import { useLongWork } from '../../state/long-work';
import { useQuery } from '../../state/store';
import { Button, IconButton } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { WorkFooter } from '../../ui/WorkFooter';
import { useConnection } from '../account';
import { DownloadRow, ServerShelf } from '../shelves';
import { useShelf } from './shelf';

const held = (store: Store) => [...store.rows(publicationTable).values()].sort((a, b) => a.pub.localeCompare(b.pub));

export function Publications() {
  const shelf = useShelf();
  const connection = useConnection();
  const { toast } = usePrompts();
  const { readPdf, host } = usePdfReader();
  const { run, busy, error } = useAction();
  const publications = useQuery([publicationTable], held);
  const work = useLongWork();

  const add = (open: (watched: Watch) => PublicationFile) =>
    work.watch(async (watched) => {
      const [{ pub }, isNew] = await (await shelf()).add(open(watched), readPdf, watched);
      toast({ text: isNew ? `${pub} added` : `${pub} is already in the library` });
    });
  async function addFromDevice() {
    const [file] = await pickFiles();
    if (file) await run(() => add(() => file)).finally(file.release);
  }
  const download = (file: ServerFile) =>
    run(() => add((watch) => ({ ...file, read: () => downloadServerFile(connection, 'publications', file, watch) })));

  const footer = (
    <WorkFooter label="Reading the publication" work={work}>
      <Button kind="primary" icon={FileUp} label="Add a publication" disabled={busy} onPress={addFromDevice} />
    </WorkFooter>
  );
  return (
    <Screen title="Publications" footer={footer} error={error}>
      <Text ink="muted">Add PDF, Markdown or text files. They are searched on this device, with no network.</Text>
      <Section title="On this device">
        <Rows>
          {publications.map((publication) => (
            <PublicationRow key={publication.id} publication={publication} />
          ))}
          <Row icon={BookOpen} title="Primer" detail="Built in: short summaries, each citing its paragraph" />
        </Rows>
      </Section>
      <ServerShelf
        shelf="publications"
        row={(file) => <DownloadRow file={file} disabled={busy} onPress={() => download(file)} />}
      />
      {host}
    </Screen>
  );
}

function PublicationRow({ publication: { id, pub, title, year, passages, emptyPages } }: { publication: Publication }) {
  const commit = useCommit();
  const { ask } = usePrompts();
  async function remove() {
    const question = { title: `Remove ${pub}?`, text: 'To search it again, add its file once more.' };
    if (await ask({ ...question, answers: { remove: 'Remove' }, destructive: true }))
      await commit((tx) => removePublication(tx, id));
  }
  const unread = Boolean(emptyPages) && `${count(emptyPages ?? 0, 'page')} with no text`;
  return (
    <Row
      icon={BookOpen}
      title={joinPresent([pub, title !== pub && title], ', ')}
      detail={joinPresent([year ? String(year) : '', count(passages, 'passage'), unread])}
      control={<IconButton label={`Remove ${pub}`} icon={Trash2} onPress={remove} />}
    />
  );
}
