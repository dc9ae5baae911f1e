import { shorten } from '@ca/core/assistant/describe';
import { checkRoomFor, EMPTY_DRAFT, type MessageDraft, messageDrafts } from '@ca/core/assistant/draft';
import type { Attachment } from '@ca/core/assistant/protocol';
import { formatTime } from '@ca/core/dates';
import { UserError } from '@ca/core/errors';
import type { Transaction } from '@ca/core/store/transaction';
import type { Bytes } from '@ca/core/vault/ports';
import { deepEqual } from 'fast-equals';
import { useRef, useState } from 'react';
import { type PickedFile, pickFiles } from '../../platform/files';
import { cleanPhoto, pickPhoto } from '../../platform/photos';
import { useCommit } from '../../state/action';
import { useStore } from '../../state/store';

type Change = (draft: MessageDraft) => Partial<MessageDraft>;

/** Told by its content, since phones often misname a file's type. */
async function contentOf(file: PickedFile): Promise<[Attachment['mime'], Bytes]> {
  if (String.fromCharCode(...(await file.read(0, 1024))).includes('%PDF-'))
    return ['application/pdf', await file.read()];
  const photo = await cleanPhoto(file.uri).catch((cause) => {
    throw new UserError(`${file.name} is not a PDF or a picture that can be read here.`, { cause });
  });
  return ['image/jpeg', photo.bytes];
}

export type Drafting = ReturnType<typeof useMessageDraft>;

/** A composer's content, sealed at every change. */
export function useMessageDraft(key: string, initial = EMPTY_DRAFT) {
  const store = useStore();
  const commit = useCommit();
  const [value, setValue] = useState(() => store.rows(messageDrafts).get(key) ?? initial);
  const latest = useRef(value);

  function show(change: Change) {
    latest.current = { ...latest.current, ...change(latest.current) };
    setValue(latest.current);
  }
  function keep(tx: Transaction, draft = latest.current) {
    if (deepEqual(draft, initial)) tx.remove(messageDrafts, key);
    else if (!deepEqual(draft, tx.read(messageDrafts, key))) tx.put(messageDrafts, key, draft);
  }

  /** Changes the draft together with something else, and shows it only once both are saved. */
  async function changeWith<Result>(also: (tx: Transaction) => Result, change: Change): Promise<Result> {
    const result = await store.transact((tx) => {
      keep(tx, { ...latest.current, ...change(latest.current) });
      return also(tx);
    });
    show(change);
    return result;
  }

  function attach(name: string, mime: Attachment['mime'], bytes: Bytes) {
    const file = { id: store.newId(), name: shorten(name, 300), mime, sizeBytes: bytes.length };
    return changeWith(
      (tx) => tx.putFile(file.id, bytes),
      ({ files }) => ({ files: [...files, file] }),
    );
  }

  return {
    value,
    initial,
    changeWith,
    change(change: Change) {
      show(change);
      void commit(keep);
    },
    async attachFiles() {
      const picked = await pickFiles({ multiple: true });
      try {
        for (const file of picked) {
          checkRoomFor(file.name, file.size, latest.current.files.length);
          await attach(file.name, ...(await contentOf(file)));
        }
      } finally {
        for (const file of picked) file.release();
      }
    },
    async attachPhoto(from: 'camera' | 'library') {
      const name = `Photo at ${formatTime(store.clock.now())}`;
      checkRoomFor(name, 1, latest.current.files.length);
      const photo = await pickPhoto(from);
      if (photo) await attach(name, 'image/jpeg', photo.bytes);
    },
    removeFile: (id: string) =>
      changeWith(
        (tx) => tx.removeFile(id),
        ({ files }) => ({ files: files.filter((file) => file.id !== id) }),
      ),
  };
}
