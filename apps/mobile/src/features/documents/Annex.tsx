import { type AnnexParagraph, findParagraph, paragraphsOf } from '@ca/core/documents/annex/paragraphs';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { type Ref, useImperativeHandle, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/Layout';
import { Page } from '../../ui/Page';
import { themedStyles, useStyles, useWide } from '../../ui/theme';
import { Detail } from '../records';
import { AnnexOverview } from './AnnexOverview';
import type { Doc } from './hooks';
import { ParagraphFields, useParagraphEditor } from './ParagraphEditor';
import { StoredPreview } from './StoredPreview';

/** Narrower than this, a laptop has room for the outline and the editor but not the preview. */
const THREE_COLUMNS = 1200;

type Save = () => Promise<boolean>;

interface ParagraphProps {
  annex: Doc;
  paragraph: AnnexParagraph;
  onOpen(key: string): void;
  /** Given when it sits beside the outline, which then saves it before moving on. */
  saveRef?: Ref<Save>;
}

function ParagraphPage({ annex, paragraph, onOpen, saveRef }: ParagraphProps) {
  const go = useGo();
  const editor = useParagraphEditor(annex, paragraph);
  const { form, save, editable } = editor;
  useImperativeHandle(saveRef, () => save);
  const all = paragraphsOf(annex);
  const next = all[all.indexOf(paragraph) + 1];
  const Frame = saveRef ? Page : Screen;
  const saveThen = (step: () => void) => async () => (await save()) && step();
  return (
    <Frame
      title={paragraph.name}
      error={form.error}
      footer={
        <Inline>
          {next && <Button grow={!editable} label="Next paragraph" onPress={saveThen(() => onOpen(next.key))} />}
          {editable && (
            <Button
              grow
              kind="primary"
              label="Save"
              busy={form.busy}
              disabled={Boolean(saveRef) && !form.dirty}
              onPress={saveRef ? save : saveThen(go.back)}
            />
          )}
        </Inline>
      }
    >
      <ParagraphFields editor={editor} />
    </Frame>
  );
}

/** On a phone, the outline or one paragraph. On a laptop, both, with the preview beside them. */
export function Annex({ annex, section }: { annex: Doc; section?: string }) {
  const styles = useStyles(sheets);
  const go = useGo();
  const navigation = useNavigation<{ setParams(params: { section: string }): void }>();
  const wide = useWide();
  const roomy = useWindowDimensions().width >= THREE_COLUMNS;
  const saveRef = useRef<Save>(null);
  const { id } = annex;
  const paragraph = findParagraph(annex, section) ?? (wide ? findParagraph(annex, 'areaOfInterest') : undefined);

  const saveFirst = async () => (await saveRef.current?.()) ?? true;
  const show = (key: string) => navigation.setParams({ section: key });
  async function open(key: string) {
    if (!wide) go.to('document', { id, section: key });
    else if (await saveFirst()) show(key);
  }
  const preview = async () => (await saveFirst()) && go.to('previewDocument', { id });

  const editor = paragraph && (
    <ParagraphPage key={paragraph.key} {...{ annex, paragraph }} onOpen={show} saveRef={wide ? saveRef : undefined} />
  );
  const overview = (
    <Detail
      kind="document"
      id={id}
      title={annex.title}
      footer={!roomy && <Button kind="primary" icon={Eye} label="Preview and export" onPress={preview} />}
    >
      {() => <AnnexOverview annex={annex} current={paragraph?.key} onOpen={open} saveFirst={saveFirst} />}
    </Detail>
  );
  if (!wide) return editor ?? overview;
  return (
    <View style={styles.columns}>
      <View style={styles.outline}>{overview}</View>
      <View style={styles.editor}>{editor}</View>
      {roomy && (
        <View style={styles.preview}>
          <StoredPreview doc={annex} section={paragraph?.key} openParagraph={open} saveFirst={saveFirst} />
        </View>
      )}
    </View>
  );
}

const sheets = themedStyles((theme) => ({
  columns: { flex: 1, flexDirection: 'row' },
  outline: { width: 340, borderRightWidth: 1, borderColor: theme.line },
  editor: { flex: 1, minWidth: 0 },
  preview: { width: '35%', borderLeftWidth: 1, borderColor: theme.line },
}));
