import { standingText } from '@ca/core/documents/annex/build';
import { canFill } from '@ca/core/documents/annex/fill';
import type { AnnexParagraph } from '@ca/core/documents/annex/paragraphs';
import { acceptSources, baseFor, type ParagraphValues, paragraphForm, saveParagraph } from '@ca/core/documents/editing';
import { sectionOf } from '@ca/core/documents/sections';
import { draftKey } from '@ca/core/store/drafts';
import { count } from '@ca/core/text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { useDraftForm } from '../../state/draft-form';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Prose } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { Inline } from '../../ui/Layout';
import { usePrompts } from '../../ui/Prompts';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { DraftBanner } from '../records';
import { Body } from './Body';
import { FillSheet } from './FillSheet';
import { type Doc, useAccess } from './hooks';
import { Sources, useChangedSources } from './Sources';

export const PORTION_MARKINGS = { U: '(U) Unclassified', CUI: '(CUI) Controlled' };

/** One paragraph's form. Whatever calls this needs the paragraph's key as its own `key`. */
export function useParagraphEditor(annex: Doc, paragraph: AnnexParagraph) {
  const store = useStore();
  const { editable } = useAccess(annex);
  const { key, name } = paragraph;
  const form = useDraftForm<ParagraphValues>({
    key: draftKey('document', annex.id, key),
    label: `${annex.title}, ${name}`,
    schema: paragraphForm,
    open() {
      const { body, marking } = sectionOf(store.get('document', annex.id) ?? annex, key);
      return { values: { body, marking }, base: baseFor(store, annex.id, key) };
    },
  });

  // With nothing typed, it follows what a fill, the assistant or a teammate writes.
  const { body, marking } = sectionOf(annex, key);
  const outdated = !form.dirty && (body !== form.values.body || marking !== form.values.marking);
  const follow = useEffectEvent(form.reopen);
  useEffect(() => {
    if (outdated) follow();
  }, [outdated]);

  /** Resolves to whether it is safe to move on. */
  async function save(): Promise<boolean> {
    let saved = !form.dirty || !editable;
    if (saved) return true;
    await form.submit(async (values) => {
      await form.commit((tx) => saveParagraph(tx, annex.id, key, values, form.opened.base));
      form.reopen();
      saved = true;
    });
    return saved;
  }
  return { annex, paragraph, editable, form, save };
}

export function ParagraphFields({ editor }: { editor: ReturnType<typeof useParagraphEditor> }) {
  const { annex, paragraph, editable, form, save } = editor;
  const { key } = paragraph;
  const go = useGo();
  const commit = useCommit();
  const { ask } = usePrompts();
  const [filling, setFilling] = useState(false);
  const { body, sources } = sectionOf(annex, key);
  const changed = useChangedSources(sources);
  const standing = standingText(annex, paragraph);

  const fill = async () => setFilling(await save());
  async function draftWithAi() {
    if (await save()) go.to('draftWithAi', { documentId: annex.id, section: key });
  }
  async function review() {
    const stands = { accept: 'The text still stands' };
    const answer = await ask<string>({
      title: 'Bring it up to date?',
      text: 'The changed records are marked under “Written from”. Open one to read it as it is now.',
      answers: canFill(key) ? { fill: 'Fill it again', ...stands } : stands,
    });
    if (answer === 'fill') await fill();
    else if (answer) await commit((tx) => acceptSources(tx, annex.id, key));
  }

  return (
    <>
      <Text variant="small" ink="muted">
        {paragraph.hint}
      </Text>
      {editable && (
        <Inline wrap>
          {canFill(key) && <Button icon={ListPlus} label="Fill from records" onPress={fill} />}
          <Button icon={Sparkles} label="Draft with AI" onPress={draftWithAi} />
        </Inline>
      )}
      <DraftBanner form={form} />
      {changed.length > 0 && (
        <Banner
          tone="warning"
          icon={RefreshCw}
          text={`${count(changed.length, 'source')} changed after this was written.`}
          action={editable ? { label: 'Review', onPress: review } : undefined}
        />
      )}
      {editable || form.dirty ? (
        <>
          {!editable && <Banner tone="warning" text="This annex can no longer be edited, so this text is not saved." />}
          <TextField
            hideLabel
            label="Paragraph text"
            lines={9}
            placeholder={standing}
            hint="A blank line starts a new subparagraph. Numbers and markings are added for you."
            {...form.field('body')}
          />
          {form.dirty && body !== form.opened.values.body && (
            <>
              <Banner
                tone="warning"
                text="This paragraph was changed while you were typing. Copy in what you need from it; a text that loses is kept under Conflicts."
              />
              <Prose title="As it stands now" text={body} />
            </>
          )}
          <ChoiceField
            label="Marking"
            options={PORTION_MARKINGS}
            value={form.values.marking ?? annex.marking}
            onChange={(marking) => form.set('marking', marking)}
          />
        </>
      ) : (
        <Body text={body || standing || 'Nothing is written here.'} />
      )}
      <Sources sources={sources} />
      {filling && <FillSheet annex={annex} section={key} onClose={() => setFilling(false)} />}
    </>
  );
}
