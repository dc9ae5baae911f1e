import { isRecord, type Question, type Source } from '@ca/core/assistant/protocol';
import { formatSize } from '@ca/core/sizes';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useGo } from '../../navigation/go';
import { photoUri } from '../../platform/photos';
import { useAction } from '../../state/action';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Prose, Rows, Section } from '../../ui/Card';
import { Scroll } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { iconOf } from '../records';
import { fileIcon } from './Attach';

export const sourceIcon = ({ kind }: Source) => (kind === 'passage' ? BookOpen : iconOf(kind));

/** Opens a passage or a record on its own screen. A page or photo has none, so `sheet` shows what was read from it. */
export function useOpenSource() {
  const go = useGo();
  const [shown, setShown] = useState<Source>();
  return {
    open: (source: Source) => (source.kind === 'passage' || isRecord(source) ? go.record(source) : setShown(source)),
    sheet: shown && (
      <Sheet fill title={shown.title} onClose={() => setShown(undefined)}>
        <Scroll>
          {shown.kind === 'photo' && <SealedPhoto id={shown.id} name={shown.title} />}
          <Prose title="The text that was used" text={shown.text} />
        </Scroll>
      </Sheet>
    ),
  };
}

function SealedPhoto({ id, name }: { id: string; name: string }) {
  const store = useStore();
  const { run, error } = useAction();
  const [uri, setUri] = useState<string>();
  useEffect(
    () => void run(() => store.readFile(id).then((bytes) => setUri(bytes && photoUri(bytes)))),
    [run, store, id],
  );
  if (!uri) return <Banner tone="danger" text={error} />;
  return <Image accessibilityLabel={name} source={{ uri }} resizeMode="contain" style={styles.photo} />;
}

/** The request itself, so that it cannot differ from what Send transmits. */
export function Preview({ question, onClose }: { question: Question; onClose(): void }) {
  const { text, files, sources, earlier, instruction } = question;
  return (
    <Sheet
      fill
      title="What will be sent"
      onClose={onClose}
      footer={<Button kind="primary" label="Done" onPress={onClose} />}
    >
      <Scroll>
        <Prose title="Your message" text={text} />
        {files.length > 0 && (
          <Section title="Files">
            <Rows>
              {files.map((file) => {
                const photo = file.mime === 'image/jpeg';
                const detail = `${formatSize(file.sizeBytes)} · ${photo ? 'without its position, time or camera' : 'the whole file'}`;
                return <Row key={file.id} icon={fileIcon(file)} title={file.name} detail={detail} />;
              })}
            </Rows>
            {files.map(({ id, name, mime }) => mime === 'image/jpeg' && <SealedPhoto key={id} id={id} name={name} />)}
          </Section>
        )}
        {sources.length > 0 && (
          <Section title="Records and doctrine">
            {sources.map((source) => (
              <Card key={source.id}>
                <Text variant="strong">{source.title}</Text>
                <Text variant="small">{source.text}</Text>
              </Card>
            ))}
          </Section>
        )}
        <Prose title="Earlier in this thread" text={earlier.map((message) => message.text).join('\n\n')} />
        <Prose title="Instruction to the model" text={instruction} />
      </Scroll>
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', height: 280, borderRadius: radius.m } });
