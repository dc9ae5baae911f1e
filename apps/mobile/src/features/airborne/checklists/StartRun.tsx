import {
  type Checklist,
  jumpersIn,
  type RunSettings,
  runSettings,
  startRun,
  TEST_CONDITIONS,
} from '@ca/core/study/inspection';
import { useGo } from '../../../navigation/go';
import { useForm } from '../../../state/form';
import { useStore } from '../../../state/store';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { DurationField } from '../../../ui/DurationField';
import { NumberField } from '../../../ui/NumberField';
import { Sheet } from '../../../ui/Sheet';

/** It opens with the settings of this checklist's last run. */
export function StartRun({ list, onClose }: { list: Checklist; onClose(): void }) {
  const go = useGo();
  const store = useStore();
  const last = store.linkedTo('inspection', list.id).find(({ sample }) => !sample);
  const form = useForm<RunSettings>(runSettings, {
    jumpers: last ? jumpersIn(last) : 1,
    limitSeconds: last?.limitSeconds ?? null,
  });
  const start = () =>
    form.submit(async (settings) => {
      const id = await store.transact((tx) => startRun(tx, list, settings));
      onClose();
      go.to('inspection', { id });
    });
  const footer = (
    <>
      <Banner tone="danger" text={form.error} />
      <Button kind="primary" label="Start" busy={form.busy} onPress={start} />
    </>
  );
  return (
    <Sheet title="Start a run" onClose={onClose} footer={footer}>
      <NumberField label="Jumpers" {...form.field('jumpers')} />
      <DurationField label="Time limit" hint="Leave it blank for none" {...form.field('limitSeconds')} />
      <Button label="Three jumpers in five minutes" onPress={() => form.hookForm.reset(TEST_CONDITIONS)} />
    </Sheet>
  );
}
