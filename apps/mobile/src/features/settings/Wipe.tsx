import { onlyHere } from '@ca/core/backup/status';
import { KINDS, typeOf } from '@ca/core/records/catalog';
import type { Store } from '@ca/core/store/store';
import { outboxTable } from '@ca/core/sync/tables';
import { pin } from '@ca/core/vault/credentials';
import * as v from 'valibot';
import { Screen } from '../../navigation/Screen';
import { useDevice } from '../../state/device';
import { useForm } from '../../state/form';
import { useQuery } from '../../state/store';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useAccount } from '../account';
import { BackupRow } from '../backup';
import { PinField, WipeWordField, wipeWord } from '../lock';

function lossesByKind(store: Store) {
  const all = onlyHere(store);
  return KINDS.map((kind) => {
    const records = all.filter((record) => record.kind === kind);
    return { kind, total: records.length, unsent: records.filter(({ unsent }) => unsent).length };
  }).filter(({ total }) => total > 0);
}

export function Wipe() {
  const { vault, wipe } = useDevice();
  const { auth } = useAccount();
  const form = useForm(v.object({ pin, word: wipeWord }), { pin: '', word: '' });
  const losses = useQuery([...KINDS, outboxTable], lossesByKind);
  const submit = () =>
    form.submit(async (typed) => {
      await vault.verifyPin(typed.pin);
      // Lets the server forget this device if it can be reached. Nothing may stop the wipe itself.
      await auth.signOut().catch(() => {});
      await wipe();
    });
  return (
    <Screen
      title="Wipe all data"
      error={form.error}
      footer={<Button kind="danger" label="Wipe this device" busy={form.busy} onPress={submit} />}
    >
      <Text>
        This destroys the key, erases every record on this device and signs you out. Your team’s copies are not touched.
      </Text>
      {losses.length > 0 && (
        <Section title="Only on this device">
          <Rows>
            {losses.map(({ kind, total, unsent }) => (
              <Row
                key={kind}
                title={typeOf(kind).noun}
                detail={unsent > 0 ? `${unsent.toLocaleString('en-US')} shared but not yet sent` : undefined}
                aside={total.toLocaleString('en-US')}
              />
            ))}
          </Rows>
        </Section>
      )}
      <Rows>
        <BackupRow />
      </Rows>
      <PinField label="PIN" {...form.field('pin')} />
      <WipeWordField {...form.field('word')} />
    </Screen>
  );
}
