import type { Member, Team } from '@ca/core/accounts/schemas';
import { count } from '@ca/core/text';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { useAction } from '../../state/action';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAccount } from './AccountProvider';

export const ROLE_LABELS = { member: 'Member', lead: 'Lead' };

export function Members({ team, selfId }: { team: Team; selfId: string }) {
  const go = useGo();
  const [openId, setOpenId] = useState<string>();
  const leads = team.role === 'lead';
  const open = leads && team.members.find(({ userId }) => userId === openId);
  const devices = leads && <Button kind="quiet" label="Devices" onPress={() => go.to('devices')} />;
  return (
    <Section title={count(team.members.length, 'member')} action={devices}>
      <Rows>
        {team.members.map(({ userId, name, email, role }) => (
          <Row
            key={userId}
            leading={<Avatar of={name} />}
            title={userId === selfId ? `${name} (you)` : name}
            detail={email}
            trailing={<Badge label={ROLE_LABELS[role]} tone={role === 'lead' ? 'accent' : 'neutral'} />}
            onPress={leads ? () => setOpenId(userId) : undefined}
          />
        ))}
      </Rows>
      {open && <MemberSheet member={open} isSelf={open.userId === selfId} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}

function MemberSheet({ member, isSelf, onClose }: { member: Member; isSelf: boolean; onClose(): void }) {
  const account = useAccount();
  const { run, busy, error } = useAction();
  // Asked inside the sheet, since iOS shows one modal at a time.
  const [removing, setRemoving] = useState(false);
  const remove = () => run(() => account.removeMember(member.userId));
  return (
    <Sheet title={removing ? `Remove ${member.name}?` : member.name} onClose={onClose}>
      {removing ? (
        <Text>
          They lose access to the team at once, and the invite code is replaced. What they shared stays with the team.
        </Text>
      ) : (
        <ChoiceField
          label="Role"
          hint="A lead invites and removes members, assigns tasks, and can edit every shared record."
          options={ROLE_LABELS}
          value={member.role}
          disabled={busy}
          onChange={(role) => run(() => account.setRole(member.userId, role))}
        />
      )}
      <Banner tone="danger" text={error} />
      {removing ? (
        <>
          <Button kind="danger" label="Remove" busy={busy} onPress={remove} />
          <Button kind="quiet" label="Cancel" onPress={() => setRemoving(false)} />
        </>
      ) : (
        !isSelf && <Button kind="danger" label="Remove from team" onPress={() => setRemoving(true)} />
      )}
    </Sheet>
  );
}
