import { expect, test } from 'vitest';
import { LocalAssistantClient } from '../../test/assistant';
import { newDevice } from '../../test/device';
import { UserError } from '../errors';
import { EMPTY_DRAFT, toMessage, wantsDoctrine } from './draft';
import { Replies } from './replies';
import { startThread } from './threads';

async function asked(canned) {
  const { store } = await newDevice();
  const message = toMessage(store, { ...EMPTY_DRAFT, text: 'Is the bridge open?' }, []);
  const id = await store.transact((tx) => startThread(tx, message, null));
  const client = new LocalAssistantClient(canned);
  return { id, client, replies: new Replies(store, client), messages: () => store.get('thread', id).messages };
}

test('through the local client, a failure keeps the message and a retry saves the canned reply', async () => {
  const { id, client, replies, messages } = await asked([new UserError('No.'), { text: 'It is open.' }]);
  await replies.fetch(id);
  expect(replies.of(id).failed.error.message).toBe('No.');
  expect(messages()).toHaveLength(1);
  await replies.fetch(id);
  expect(replies.of(id)).toBeUndefined();
  expect(messages().map(({ text }) => text)).toEqual(['Is the bridge open?', 'It is open.']);
  expect(client.questions[1]).toEqual(client.questions[0]);
});

test('a thread with no typed request is named after its attachment, and a follow-up adds no doctrine', async () => {
  const { store } = await newDevice();
  const files = [{ id: store.newId(), name: 'survey.pdf', mime: 'application/pdf', sizeBytes: 1 }];
  const message = toMessage(store, { ...EMPTY_DRAFT, action: 'report', files }, []);
  const id = await store.transact((tx) => startThread(tx, message, null));
  expect(store.get('thread', id).title).toBe('Draft report: survey.pdf');
  const followUp = { ...EMPTY_DRAFT, text: 'Shorter' };
  expect([wantsDoctrine(followUp), wantsDoctrine(followUp, [message])]).toEqual([true, false]);
});

test('Stop keeps what has arrived, and says so', async () => {
  const { id, replies, messages } = await asked([{ text: 'It is', hang: true }]);
  const fetched = replies.fetch(id);
  replies.stop(id);
  await fetched;
  expect(messages()[1]).toMatchObject({ text: 'It is', notes: ['Stopped before the end.'] });
});
