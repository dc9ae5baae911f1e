import { countPrivateSources, wereWrittenFromPrivate } from '@ca/core/documents/quoting';
import { type Stored, titleOf } from '@ca/core/records/catalog';
import type { Ref } from '@ca/core/records/fields';
import { privateAmong } from '@ca/core/store/actions';
import { teamIn } from '@ca/core/sync/tables';
import { count } from '@ca/core/text';
import { useSelect, useStore } from '../../state/store';
import { usePrompts } from '../../ui/Prompts';
import { SwitchField } from '../../ui/SwitchField';

export function ShareSwitch(props: { value: boolean; onChange(shared: boolean): void; disabled?: boolean }) {
  const inTeam = useSelect((store) => Boolean(teamIn(store)));
  const whenOn = inTeam ? 'Your team can read it once you sync' : 'You are in no team, so it stays on this device';
  const hint = props.value ? whenOn : 'Private: it stays on this device';
  return <SwitchField label="Share with team" hint={hint} {...props} />;
}

const NAMED = 5;

const namesOf = (records: Stored[]) =>
  records.slice(0, NAMED).map(titleOf).join('; ') + (records.length > NAMED ? '; and others' : '');

/** Before sharing these records: a document among them holds copies of its sources' text, though they stay private. */
export function useAskToQuote() {
  const store = useStore();
  const { ask } = usePrompts();
  return async (sharing: readonly Stored[]): Promise<boolean> => {
    const quoted = countPrivateSources(store, sharing);
    if (quoted === 0 && !wereWrittenFromPrivate(sharing)) return true;
    const from = quoted > 0 ? count(quoted, 'private record') : 'records that were private at the time';
    const answer = await ask({
      title: 'Share text from private records?',
      text: `${sharing.length > 1 ? 'A' : 'This'} document was written from ${from}. Your team will be able to read that text.`,
      answers: { share: 'Share the document' },
    });
    return answer !== null;
  };
}

/** Before sharing a record, or those `chosen`, with these links: resolves to the private records to share too, or null on Cancel. */
export function useAskToShare() {
  const store = useStore();
  const { ask } = usePrompts();
  const mayQuote = useAskToQuote();
  async function askAbout(cited: Stored[]) {
    const answer = await ask({
      title: `Share ${count(cited.length, 'linked record')} too?`,
      text: `Teammates see “Not shared” in place of a private record. Still private: ${namesOf(cited)}`,
      answers: { share: 'Share them too', keep: 'Keep them private' },
    });
    return answer && (answer === 'share' ? cited : []);
  }
  return async (links: readonly Ref[], chosen: readonly Stored[] = []): Promise<Stored[] | null> => {
    const cited = privateAmong(store, links);
    const following = cited.length > 0 ? await askAbout(cited) : [];
    return following && (await mayQuote([...chosen, ...following])) ? following : null;
  };
}

/** Before making a record private: resolves to those of its followers to withdraw too, or null on Cancel. */
export function useAskToUnshare() {
  const store = useStore();
  const { ask } = usePrompts();
  return async (followers: readonly Stored[]): Promise<Stored[] | null> => {
    const mine = followers.filter((record) => record.shared && record.ownerId === store.identity.userId);
    if (mine.length === 0) return [];
    const answer = await ask({
      title: `Make ${count(mine.length, 'linked record')} private too?`,
      text: `Still shared: ${namesOf(mine)}`,
      answers: { withdraw: 'Make them private', keep: 'Keep them shared' },
    });
    return answer && (answer === 'withdraw' ? mine : []);
  };
}
