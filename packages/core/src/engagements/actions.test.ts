import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { followersOf, saveEngagement } from './actions';

const meeting = {
  startAt: '2027-01-04T12:00:00.000Z',
  objectiveIds: ['water'],
  newContacts: [{ name: 'Nadia Orlu' }],
  typedContact: ' Tomas Berin ',
  newFindings: [{ text: 'The pump is dry', pmesii: 'infrastructure' }],
  newTasks: [{ title: 'Survey' }, { title: 'Order parts' }],
};

test.each([true, false])(
  'what is added inside an engagement is linked and follows its sharing (%s)',
  async (shared) => {
    const { store } = await newDevice();
    const id = await store.transact((tx) => saveEngagement(tx, { ...meeting, shared }));
    const { status, contactIds } = store.get('engagement', id);
    expect(status).toBe('planned');
    expect(contactIds.map((contact) => store.get('contact', contact))).toMatchObject([
      { name: 'Nadia Orlu', shared },
      { name: 'Tomas Berin', shared },
    ]);
    expect(store.linkedTo('finding', id)).toMatchObject([{ asOf: '2027-01-04', objectiveIds: ['water'], shared }]);
    expect(store.linkedTo('task', id)).toMatchObject([
      { title: 'Survey', shared },
      { title: 'Order parts', shared },
    ]);
  },
);

test('when one piece is refused, none is saved', async () => {
  const { store } = await newDevice();
  await expect(
    store.transact((tx) => saveEngagement(tx, { ...meeting, startAt: 'soon', shared: false })),
  ).rejects.toThrow('Choose a date');
  expect(store.list('contact')).toEqual([]);
});

test('a promise goes to the person named, or to the only one present', async () => {
  const { store } = await newDevice();
  const promise = (text, more) => ({ text, side: 'ours', ...more });
  const save = (values) =>
    store.transact((tx) => saveEngagement(tx, { startAt: meeting.startAt, shared: false, ...values }));
  await save({ ...meeting, newPromises: [promise('named', { with: 'Tomas Berin' }), promise('unnamed')] });
  await save({ typedContact: 'Samira Kel', newPromises: [promise('alone')] });
  const owedTo = store.list('promise').map(({ text, contactId }) => [text, store.get('contact', contactId)?.name]);
  expect(Object.fromEntries(owedTo)).toEqual({ named: 'Tomas Berin', unnamed: undefined, alone: 'Samira Kel' });
});

test('unsharing an engagement offers its contacts too, unless another shared meeting needs them', async () => {
  const { store } = await newDevice();
  const id = await store.transact((tx) => saveEngagement(tx, { ...meeting, shared: true }));
  const [nadia] = store.get('engagement', id).contactIds;
  await store.transact((tx) => saveEngagement(tx, { startAt: meeting.startAt, contactIds: [nadia], shared: true }));
  expect(followersOf(store, id).map((record) => record.name ?? record.kind)).toEqual([
    'Tomas Berin',
    'finding',
    'task',
    'task',
  ]);
});
