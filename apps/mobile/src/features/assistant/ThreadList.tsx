import { messageDrafts } from '@ca/core/assistant/draft';
import { type Thread, unanswered } from '@ca/core/assistant/threads';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useContext } from 'react';
import { View } from 'react-native';
import { TopScreenContext, useGo } from '../../navigation/go';
import { AboveKeyboard } from '../../platform/keyboard';
import { useList, useRow } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Rows } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { column, List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { space, themedStyles, useStyles, useWide } from '../../ui/theme';
import { RecordRow } from '../records';
import { useAccess } from './access';
import { Composer } from './Composer';
import { useMessageDraft } from './draft';
import { usePending } from './replies';

export function ThreadList() {
  const styles = useStyles(sheets);
  const go = useGo();
  const access = useAccess();
  const draft = useMessageDraft('new');
  // The open screen may have a composer of its own.
  const covered = useContext(TopScreenContext) !== undefined;
  const beside = useWide() && covered;
  return (
    <AboveKeyboard style={styles.fill}>
      <List
        items={useList('thread')}
        headingOf={() => 'Threads'}
        render={(thread) => <ThreadRow thread={thread} />}
        action={beside ? { label: 'New', name: 'New thread', onPress: () => go.pane('assistant') } : undefined}
        header={
          <Rows>
            <Row
              icon={BookOpen}
              title="Doctrine library"
              detail="Search it with no connection"
              trailing={<Icon glyph={ChevronRight} ink="muted" />}
              onPress={() => go.to('library')}
            />
          </Rows>
        }
        empty={
          <EmptyState
            icon={MessageSquareText}
            title="No threads yet"
            text="Ask about doctrine, or attach records and files for an analysis or a report."
          />
        }
      />
      {!covered && (
        <View style={styles.footer}>
          <View style={styles.composer}>
            <Composer draft={draft} access={access} onStarted={(id) => go.to('thread', { id })} />
          </View>
        </View>
      )}
    </AboveKeyboard>
  );
}

function ThreadRow({ thread }: { thread: Thread }) {
  const pending = usePending(thread.id);
  const drafted = useRow(messageDrafts, thread.id) && <Badge label="Draft" />;
  const waiting =
    pending && !pending.failed ? <Badge tone="info" label="Answering" /> : <Badge tone="warning" label="No reply" />;
  return <RecordRow record={thread} icon={MessageSquareText} trailing={unanswered(thread) ? waiting : drafted} />;
}

const sheets = themedStyles((theme) => ({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: theme.line, backgroundColor: theme.surface },
  composer: { ...column, paddingHorizontal: space.l, paddingVertical: space.s },
}));
