import { KINDS, type Stored, typeOf } from '@ca/core/records/catalog';
import type { Store } from '@ca/core/store/store';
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
import { PinField, WipeWordField, wipeWord } from '../lock';

const onlyHere = (store: Store) =>
  KINDS.map((kind) => {
    const records: readonly Stored[] = store.list(kind);
    return { kind, total: records.filter((record) => !record.shared && !record.sample).length };
  }).filter(({ total }) => total > 0);

export function Wipe() {
  const { vault, wipe } = useDevice();
  const { auth } = useAccount();
  const form = useForm(v.object({ pin, word: wipeWord }), { pin: '', word: '' });
  const losses = useQuery(KINDS, onlyHere);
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
            {losses.map(({ kind, total }) => (
              <Row key={kind} title={typeOf(kind).noun} aside={total.toLocaleString('en-US')} />
            ))}
          </Rows>
        </Section>
      )}
      <PinField label="PIN" {...form.field('pin')} />
      <WipeWordField {...form.field('word')} />
    </Screen>
  );
}
