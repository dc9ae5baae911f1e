import type { ServerFile } from '@ca/core/accounts/schemas';
import { downloadServerFile } from '@ca/core/accounts/server-files';
import { UserError } from '@ca/core/errors';
import { passageId } from '@ca/core/library/passage';
import { type Publication, publicationTable, removePublication } from '@ca/core/library/publications';
import type { PublicationFile } from '@ca/core/library/reading';
import { stopIfCancelled, type Watch } from '@ca/core/steps';
import type { Store } from '@ca/core/store/store';
import { count, joinPresent } from '@ca/core/text';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { pickFiles } from '../../platform/files';
import { usePdfReader } from '../../platform/pdf-reader';
import { messageOf, useAction, useCommit } from '../../state/action';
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

  async function add(file: PublicationFile, watch: Watch) {
    const [{ pub }, isNew] = await (await shelf()).add(file, readPdf, watch);
    toast({ text: isNew ? `${pub} added` : `${pub} is already in the library` });
  }
  /** One that cannot be read does not keep the others out. */
  async function addAll(files: PublicationFile[], { signal, onProgress }: Required<Watch>) {
    const failures: string[] = [];
    for (const [at, file] of files.entries()) {
      await add(file, { signal, onProgress: (done) => onProgress((at + done) / files.length) }).catch((failure) => {
        stopIfCancelled(signal);
        failures.push(`${file.name}: ${messageOf(failure)}`);
      });
    }
    if (failures.length > 0) throw new UserError(failures.join('\n'));
  }
  async function addFromDevice() {
    const files = await pickFiles({ multiple: true });
    await run(() => work.watch((watch) => addAll(files, watch)));
    for (const file of files) file.release();
  }
  const addFromServer = (file: ServerFile, watch: Watch) =>
    add({ ...file, read: () => downloadServerFile(connection, 'publications', file, watch) }, watch);
  const download = (file: ServerFile) => run(() => work.watch((watch) => addFromServer(file, watch)));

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
  const go = useGo();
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
      onPress={() => go.to('passage', { id: passageId(id, 0) })}
      control={<IconButton label={`Remove ${pub}`} icon={Trash2} onPress={remove} />}
    />
  );
}
