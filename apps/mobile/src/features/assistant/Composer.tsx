import { hasAttachments, type MessageDraft, requestOf, toMessage, wantsDoctrine } from '@ca/core/assistant/draft';
import { ACTIONS, type Action, OFFLINE, type Question } from '@ca/core/assistant/protocol';
import type { Target } from '@ca/core/assistant/records';
import { addMessage, questionFor, startThread, type Thread } from '@ca/core/assistant/threads';
import Eye from 'lucide-react-native/icons/eye';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Square from 'lucide-react-native/icons/square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, useState } from 'react';
import { ScrollView, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { useGo } from '../../navigation/go';
import { useAction } from '../../state/action';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Chip, Chips } from '../../ui/Chip';
import { Inline, Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { space, useWide } from '../../ui/theme';
import { useLibrarySearch } from '../library';
import { AttachedChips, AttachSheet } from './Attach';
import type { Access } from './access';
import type { Drafting } from './draft';
import { usePending, useReplies } from './replies';
import { Preview } from './Sources';

const PROMPTS: Record<Action, string> = {
  doctrine: 'Ask about doctrine',
  analysis: 'Attach records, and say what to focus on',
  report: 'Attach records or files, and say what to report',
};

interface Props {
  draft: Drafting;
  access: Access;
  /** Without one, Send starts a thread. */
  thread?: Thread;
  target?: Target | null;
  onStarted?(threadId: string): void;
}

export function Composer({ draft, access, thread, target = thread?.target ?? null, onStarted }: Props) {
  const store = useStore();
  const replies = useReplies();
  const pending = usePending(thread?.id ?? '');
  const library = useLibrarySearch();
  const { run, busy, error } = useAction();
  const [attaching, setAttaching] = useState(false);
  const [preview, setPreview] = useState<Question>();
  const wide = useWide();
  const { value } = draft;
  // In a thread the replies need the room.
  const Actions = thread ? Strip : Chips;
  // A paragraph of an order is never drafted from nothing.
  const empty = requestOf(value) === '' || (target !== null && !thread && !hasAttachments(value));
  const answering = thread && pending && !pending.failed;
  const canSend = !empty && access.ready && !answering;

  async function compose() {
    const passages = wantsDoctrine(value, thread?.messages) && !target ? await library.search(value.text) : [];
    return toMessage(store, value, passages);
  }

  async function send() {
    const message = await compose();
    if (!(await access.clear())) return;
    const id = await draft.changeWith(
      (tx) => {
        if (!thread) return startThread(tx, message, target);
        addMessage(tx, thread.id, message);
        return thread.id;
      },
      // What was typed while the server was being tried stays.
      ({ text }) => ({ ...draft.initial, ...(text !== value.text && { text }) }),
    );
    void replies.fetch(id);
    onStarted?.(id);
  }

  /** At a laptop's keyboard, Enter sends and Shift+Enter starts a line. Only a browser's event has these fields. */
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (!wide || key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    if (canSend) void run(send);
  }

  const choose = (action: Action) => (now: MessageDraft) => {
    if (now.action === action) return { action: null };
    const mission =
      action === 'analysis' && !now.records.some(({ kind }) => kind === 'mission') && store.list('mission')[0];
    return { action, records: mission ? [{ kind: mission.kind, id: mission.id }, ...now.records] : now.records };
  };

  return (
    <Stack gap="xs">
      <Banner tone="danger" text={error} />
      <AccessNotice access={access} />
      {!target && (
        <Actions>
          {(value.action ? [value.action] : (Object.keys(ACTIONS) as Action[])).map((action) => (
            <Chip
              key={action}
              role="checkbox"
              label={ACTIONS[action]}
              selected={value.action === action}
              trailingIcon={value.action === action ? X : undefined}
              onPress={() => draft.change(choose(action))}
            />
          ))}
        </Actions>
      )}
      <ScrollView style={styles.attached} contentContainerStyle={styles.wrapped} keyboardShouldPersistTaps="handled">
        <AttachedChips draft={draft} run={run} />
      </ScrollView>
      <TextField
        hideLabel
        label="Message"
        lines={1}
        placeholder={value.action ? PROMPTS[value.action] : 'Message'}
        value={value.text}
        onChange={(text) => draft.change(() => ({ text }))}
        onFocus={library.prepare}
        onKeyPress={sendOnEnter}
        style={value.text.length > 160 || value.text.split('\n').length > 5 ? styles.longText : undefined}
      />
      <Inline gap="none">
        <Button kind="quiet" icon={Paperclip} label="Attach" onPress={() => setAttaching(true)} />
        <Inline grow>
          <IconButton
            label="Preview what will be sent"
            icon={Eye}
            ink="accent"
            disabled={empty}
            onPress={() => run(async () => setPreview(questionFor(thread?.messages ?? [], await compose(), target)))}
          />
        </Inline>
        {answering ? (
          <Button icon={Square} label="Stop" onPress={() => replies.stop(thread.id)} />
        ) : (
          <Button
            kind="primary"
            icon={SendHorizontal}
            label="Send"
            busy={busy}
            disabled={!canSend}
            onPress={() => run(send)}
          />
        )}
      </Inline>
      {attaching && <AttachSheet draft={draft} run={run} onClose={() => setAttaching(false)} />}
      {preview && <Preview question={preview} onClose={() => setPreview(undefined)} />}
    </Stack>
  );
}

function AccessNotice({ access }: { access: Access }) {
  const go = useGo();
  if (access.offline) return <Banner tone="warning" icon={WifiOff} text={OFFLINE} />;
  const signIn = { label: 'Sign in', name: 'Sign in to use the assistant', onPress: () => go.to('signIn') };
  return access.ready ? null : <Banner text="The assistant needs an account." action={signIn} />;
}

function Strip({ children }: PropsWithChildren) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <Inline>{children}</Inline>
    </ScrollView>
  );
}

// Both are capped, so that the composer never pushes Send under the keyboard.
const styles = StyleSheet.create({
  attached: { maxHeight: 164, flexGrow: 0 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  longText: { minHeight: 140, maxHeight: 140 },
});
