import { expect, test } from 'vitest';
import { localTeam, syncAll } from '../../test/team';
import { onlyHere } from '../backup/status';
import { DAY } from '../clock';
import { outboxOf } from './outbox';

test('a record deleted offline stays out of lists, links and counts at every step of reconnecting', async () => {
  const team = localTeam();
  const [ana, away] = await team.devices('ana', 'ben');
  await ana.do((tx) => {
    tx.create('contact', { name: 'Amina', position: [44, 33] }, { id: 'amina', shared: true });
    tx.create(
      'engagement',
      { contactIds: ['amina'], startAt: '2027-01-05T09:00:00.000Z' },
      { id: 'met', shared: true },
    );
  });
  await syncAll(ana, away);
  // The map and every count are drawn from these.
  const seen = ({ store }) => [
    ...store.list('engagement'),
    ...store.linkedTo('engagement', 'amina'),
    ...onlyHere(store),
  ];
  expect(seen(away)).toHaveLength(2);

  const loseReply = async () => {
    const { link } = ana;
    ana.link = (request, send) => send(request).then(() => Promise.reject(new Error('offline')));
    await expect(ana.sync()).rejects.toThrow('offline');
    ana.link = link;
  };
  for (const step of [
    () => ana.do((tx) => tx.trash('engagement', 'met')),
    ana.restart,
    loseReply,
    ana.sync,
    ana.restart,
  ]) {
    await step();
    expect(seen(ana)).toEqual([]);
  }
  team.clock.advance(45 * DAY);
  await team.server.purgeTrash();
  await syncAll(away, ana);
  for (const device of [ana, away]) expect([seen(device), outboxOf(device.store).pending]).toEqual([[], []]);
});
