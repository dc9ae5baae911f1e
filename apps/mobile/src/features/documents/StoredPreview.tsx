import { modelOf, type PhotoFiles } from '@ca/core/documents/build';
import type { ParagraphValues } from '@ca/core/documents/editing';
import { sectionOf } from '@ca/core/documents/sections';
import { KINDS } from '@ca/core/records/catalog';
import { draftKey, draftTable } from '@ca/core/store/drafts';
import type { Store } from '@ca/core/store/store';
import { deepEqual } from 'fast-equals';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useQuery, useRecord, useRow, useStore } from '../../state/store';
import { Detail } from '../records';
import { useAnnexCheck } from './annex-check';
import { DocumentPreview } from './DocumentPreview';
import type { Doc } from './hooks';

const TYPING_PAUSE = 500;

/** The paragraph's draft, as it stood when typing last paused. */
function usePausedDraft(id: string, section?: string) {
  const draft = useRow(draftTable, draftKey('document', id, section));
  const [paused, setPaused] = useState<{ section: string; values: ParagraphValues }>();
  useEffect(() => {
    if (!draft || !section) return setPaused(undefined);
    const timer = setTimeout(setPaused, TYPING_PAUSE, { section, values: draft.values as ParagraphValues });
    return () => clearTimeout(timer);
  }, [draft, section]);
  return draft && paused;
}

function usePhotoFiles({ photos }: Doc): PhotoFiles | undefined {
  const store = useStore();
  const [files, setFiles] = useState<PhotoFiles>();
  useEffect(() => {
    if (photos.length === 0) return;
    // One that cannot be read is named as missing on the page.
    const read = ({ id }: { id: string }) =>
      store.readFile(id).then(
        (bytes) => (bytes ? [[id, bytes] as const] : []),
        () => [],
      );
    void Promise.all(photos.map(read)).then((found) => setFiles(new Map(found.flat())));
  }, [store, photos]);
  return files;
}

interface Props {
  doc: Doc;
  /** The paragraph being edited beside it. */
  section?: string;
  openParagraph(key: string): void;
  /** Saves that paragraph, and resolves to whether that worked. */
  saveFirst?(): Promise<boolean>;
}

/** A stored document's preview, which follows the typing beside it and checks an annex before export. */
export function StoredPreview({ doc, section, openParagraph, saveFirst }: Props) {
  const store = useStore();
  const check = useAnnexCheck(doc.id, openParagraph);
  const typing = usePausedDraft(doc.id, doc.status === 'draft' ? section : undefined);
  const photos = usePhotoFiles(doc);
  const last = useRef<ReturnType<typeof modelOf>>(undefined);

  // An equal model keeps its identity, so that it is not laid out again.
  const settledModel = useCallback(
    (from: Store, of: Doc) => {
      const built = modelOf(from, of, photos);
      if (!last.current || !deepEqual(last.current, built)) last.current = built;
      return last.current;
    },
    [photos],
  );
  const model = useQuery(
    KINDS,
    useCallback(
      (from: Store) => {
        const typed = typing && { [typing.section]: { ...sectionOf(doc, typing.section), ...typing.values } };
        return settledModel(from, { ...doc, sections: { ...doc.sections, ...typed } });
      },
      [doc, typing, settledModel],
    ),
  );

  async function approve() {
    if (saveFirst && !(await saveFirst())) return null;
    return (await check.passes('Export anyway')) ? settledModel(store, store.get('document', doc.id) ?? doc) : null;
  }
  return (
    <>
      <DocumentPreview model={model} anchor={section} approve={approve} />
      {check.sheet}
    </>
  );
}

export function PreviewScreen({ id }: { id: string }) {
  const go = useGo();
  const doc = useRecord('document', id);
  if (!doc) {
    return (
      <Detail kind="document" id={id}>
        {() => null}
      </Detail>
    );
  }
  return (
    <Screen fill title="Preview">
      <StoredPreview doc={doc} openParagraph={(section) => go.to('document', { id, section })} />
    </Screen>
  );
}
