import { checkFileSize } from '@ca/core/interchange/limits';
import { TARGETS, type TargetKind } from '@ca/core/interchange/targets';
import FileInput from 'lucide-react-native/icons/file-input';
import { useState } from 'react';
import { Screen } from '../../navigation/Screen';
import { pickFiles } from '../../platform/files';
import { useAction } from '../../state/action';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { loadEngine, useJob } from './job';
import { Outcome, type OutcomeProps } from './Outcome';
import { PastImports } from './PastImports';
import { type Opened, Preview } from './Preview';

export function ImportFile({ target }: { target?: TargetKind }) {
  const [opened, setOpened] = useState<Opened>();
  const [outcome, setOutcome] = useState<Omit<OutcomeProps, 'onClose'>>();
  const picking = useAction();
  const job = useJob();

  async function choose() {
    const [file] = await pickFiles();
    if (!file) return;
    await job.run(`Reading ${file.name}`, async (watch) => {
      checkFileSize(file.size);
      const { readSource, likelyTarget } = await loadEngine();
      const source = await readSource(await file.read(), watch);
      const kind = target && Object.hasOwn(TARGETS, target) ? target : likelyTarget(source);
      if (!watch.signal?.aborted) setOpened({ file: file.name, source, kind });
    });
    file.release();
  }

  function close() {
    setOpened(undefined);
    setOutcome(undefined);
  }

  if (outcome) return <Outcome {...outcome} onClose={close} />;
  if (opened) return <Preview opened={opened} onImported={setOutcome} onClose={close} />;
  return (
    <Screen
      title="Import a file"
      error={job.error ?? picking.error}
      footer={job.progress ?? <Button kind="primary" label="Choose a file" onPress={() => picking.run(choose)} />}
    >
      <EmptyState
        icon={FileInput}
        title="Bring in a partner’s file"
        text="KML, KMZ, GPX, GeoJSON, ATAK data packages, vCards, CSV or Excel. You check it before anything is saved."
      />
      <PastImports />
    </Screen>
  );
}
