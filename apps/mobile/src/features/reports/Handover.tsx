import { KINDS, type Kind, typeOf } from '@ca/core/records/catalog';
import { teamRecords, transferRecords } from '@ca/core/reports/actions';
import { count } from '@ca/core/text';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useCommit } from '../../state/action';
import { useTeammateName } from '../../state/names';
import { useQuery, useSelect } from '../../state/store';
import { useMembers } from '../../state/team';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';

const useIsLead = () => useSelect((store) => store.identity.role === 'lead');

export function HandoverSettings() {
  const go = useGo();
  const isLead = useIsLead();
  return (
    <Section title="Handover">
      <Rows>
        <Row
          icon={BookOpen}
          title="Continuity book"
          detail="What the next team needs to know"
          onPress={() => go.to('newReport', { type: 'continuity' })}
        />
        {isLead && (
          <Row
            icon={ArrowRightLeft}
            title="Transfer records"
            detail="Give a teammate’s shared records a new owner"
            onPress={() => go.to('transfer')}
          />
        )}
      </Rows>
    </Section>
  );
}

export function Transfer() {
  const go = useGo();
  const commit = useCommit();
  const { toast } = usePrompts();
  const members = useMembers();
  const isLead = useIsLead();
  const [from, setFrom] = useState<string>();
  const [to, setTo] = useState<string>();
  const [leftOut, setLeftOut] = useState<Partial<Record<Kind, boolean>>>({});
  const nameOf = useTeammateName();
  const shared = useQuery(KINDS, teamRecords);
  const owned = shared.filter(({ ownerId }) => ownerId === from);
  const present = members.map(({ userId }) => userId);
  const named = (userIds: string[]) =>
    Object.fromEntries([...new Set(userIds)].map((userId) => [userId, nameOf(userId)]));
  const chosen = owned.filter(({ kind }) => !leftOut[kind]);

  async function transfer() {
    if (!to || !(await commit((tx) => transferRecords(tx, chosen, to)))) return;
    go.back();
    toast({ text: `${count(chosen.length, 'record')} transferred to ${nameOf(to)}` });
  }
  const ready = isLead && to !== undefined && to !== from && chosen.length > 0;
  return (
    <Screen
      title="Transfer records"
      footer={
        <Button
          kind="primary"
          label={`Transfer ${count(chosen.length, 'record')}`}
          disabled={!ready}
          onPress={transfer}
        />
      }
    >
      <Text ink="muted">
        A lead can give someone’s shared records a new owner, who can then edit them. The old one can still read them.
      </Text>
      <ChoiceField<string>
        label="From"
        options={named([...present, ...shared.map(({ ownerId }) => ownerId)])}
        value={from}
        onChange={setFrom}
      />
      <ChoiceField<string>
        label="To"
        options={named(present.filter((userId) => userId !== from))}
        value={to}
        onChange={setTo}
      />
      {from && owned.length === 0 && <Text ink="muted">They own no shared records.</Text>}
      {[...new Set(owned.map(({ kind }) => kind))].map((kind) => (
        <SwitchField
          key={kind}
          label={count(owned.filter((record) => record.kind === kind).length, typeOf(kind).noun.toLowerCase())}
          value={!leftOut[kind]}
          onChange={(included) => setLeftOut({ ...leftOut, [kind]: !included })}
        />
      ))}
    </Screen>
  );
}
