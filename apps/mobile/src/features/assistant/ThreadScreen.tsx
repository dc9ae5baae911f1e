import { EMPTY_DRAFT, toDraft } from '@ca/core/assistant/draft';
import { ACTIONS, isRecord } from '@ca/core/assistant/protocol';
import type { Sent } from '@ca/core/assistant/records';
import { type Thread, unanswered, withdrawLast } from '@ca/core/assistant/threads';
import { TRASH_DAYS } from '@ca/core/store/actions';
import { count, joinPresent } from '@ca/core/text';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { lazy, Suspense } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useAction } from '../../state/action';
import { useRecord } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { column } from '../../ui/List';
import { ProgressBar, Spinner } from '../../ui/Progress';
import { usePrompts } from '../../ui/Prompts';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles, useStyles, useTheme } from '../../ui/theme';
import { Detail } from '../records';
import { type Access, failureText, useAccess } from './access';
import { Composer } from './Composer';
import { type Drafting, useMessageDraft } from './draft';
import { useFollowEnd } from './follow-end';
import { usePending, useReplies } from './replies';

const ReplyView = lazy(() => import('./ReplyView'));

export function ThreadScreen({ id }: { id: string }) {
  const thread = useRecord('thread', id);
  if (thread && !thread.deleted) return <OpenThread key={id} thread={thread} />;
  return (
    <Detail kind="thread" id={id}>
      {({ title }) => <Text variant="heading">{title}</Text>}
    </Detail>
  );
}

function OpenThread({ thread }: { thread: Thread }) {
  const styles = useStyles(sheets);
  const go = useGo();
  const { ask } = usePrompts();
  const { run, error } = useAction();
  const replies = useReplies();
  const access = useAccess();
  const draft = useMessageDraft(thread.id);
  const follow = useFollowEnd(thread.messages.filter(({ role }) => role === 'user').length);

  async function remove() {
    const text = `It stays in the trash for ${TRASH_DAYS} days. Notes and annex text made from it are kept.`;
    if (!(await ask({ title: 'Delete this thread?', text, answers: { delete: 'Move to trash' }, destructive: true })))
      return;
    replies.stop(thread.id);
    await draft.changeWith(
      (tx) => {
        for (const file of draft.value.files) tx.removeFile(file.id);
        tx.trash('thread', thread.id);
      },
      () => EMPTY_DRAFT,
    );
    go.back();
  }

  return (
    <Screen
      fill
      title={thread.title}
      error={error}
      actions={<IconButton label="Delete" icon={Trash2} onPress={() => run(remove)} />}
      footer={<Composer draft={draft} access={access} thread={thread} />}
    >
      <ScrollView {...follow} tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.messages}>
        <Suspense fallback={<Spinner />}>
          {thread.messages.map((message) =>
            message.role === 'user' ? (
              <SentView key={`sent/${message.at}`} message={message} />
            ) : (
              <ReplyView key={message.at} reply={message} thread={thread} />
            ),
          )}
          <Awaited thread={thread} draft={draft} access={access} />
        </Suspense>
      </ScrollView>
    </Screen>
  );
}

function SentView({ message: { text, action, files, sources } }: { message: Sent }) {
  const records = sources.filter(isRecord).length;
  const about = joinPresent([
    action && ACTIONS[action],
    ...files.map(({ name }) => name),
    records > 0 && count(records, 'record'),
  ]);
  return (
    <Stack gap="xs" style={useStyles(sheets).sent}>
      <Text selectable>{text}</Text>
      {Boolean(about) && (
        <Text variant="small" ink="accent">
          {about}
        </Text>
      )}
    </Stack>
  );
}

/** The reply to the last message while it is on its way, or what to do when none came. */
function Awaited({ thread, draft, access }: { thread: Thread; draft: Drafting; access: Access }) {
  const { accent } = useTheme();
  const replies = useReplies();
  const pending = usePending(thread.id);
  const { run, error } = useAction();
  const message = unanswered(thread);
  if (!message) return null;
  const partial = pending?.reply.text ? <ReplyView reply={pending.reply} /> : null;

  if (pending && !pending.failed) {
    return (
      <>
        {partial}
        <Inline role="status">
          <ActivityIndicator aria-hidden color={accent} />
          <Text variant="small" ink="muted" grow>
            {pending.status}
          </Text>
        </Inline>
        {pending.fraction !== undefined && <ProgressBar label={pending.status} fraction={pending.fraction} />}
      </>
    );
  }

  const retry = async () => (await access.clear()) && void replies.fetch(thread.id);
  async function edit(sent: Sent) {
    const back = toDraft(sent);
    await draft.changeWith(
      (tx) => withdrawLast(tx, thread.id),
      (now) => ({ ...back, text: joinPresent([back.text, now.text], '\n'), files: [...back.files, ...now.files] }),
    );
    replies.dismiss(thread.id);
  }
  const failure = error ?? (pending?.failed && failureText(pending.failed.error));
  return (
    <>
      {partial}
      {failure ? <Banner tone="danger" text={failure} /> : <Banner text="This message has no reply yet." />}
      <Inline wrap>
        <Button icon={RotateCw} label="Retry" disabled={!access.ready} onPress={() => run(retry)} />
        <Button icon={Pencil} label="Edit message" onPress={() => run(() => edit(message))} />
      </Inline>
    </>
  );
}

const sheets = themedStyles((theme) => ({
  messages: { ...column, gap: space.m, padding: space.l, paddingTop: space.xs },
  sent: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    padding: space.m,
    borderRadius: radius.l,
    backgroundColor: theme.accentTint,
  },
}));
