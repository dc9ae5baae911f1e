import { SECOND } from '@ca/core/clock';
import { formatSeconds } from '@ca/core/fitness/events';
import type { Stored } from '@ca/core/records/catalog';
import { elapsed, finishRun, firstUnanswered, jumpersIn, markStep, type Step } from '@ca/core/study/inspection';
import { NOTE_LIMIT } from '@ca/core/study/records';
import { joinPresent } from '@ca/core/text';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useAction, useCommit } from '../../../state/action';
import { useRecord, useStore } from '../../../state/store';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Inline, Stack } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { Detail } from '../../records';
import { AnswerButton } from '../AnswerButton';
import { SourceNote } from '../material';
import { CRITICAL, Outcome } from './Outcome';

type Run = Stored<'inspection'>;

/** Every mark and note is written at once, so a lock or a restart loses nothing. */
export function Inspection({ id }: { id: string }) {
  const store = useStore();
  const found = useRecord('inspection', id);
  const { run: act, error } = useAction();
  const [revisited, setRevisited] = useState<number>();
  const steps = found?.steps ?? [];
  const unanswered = firstUnanswered(steps);
  const furthest = unanswered < 0 ? steps.length - 1 : unanswered;
  const index = revisited ?? furthest;
  const open = found && !found.outcome && !found.deleted;

  const mark = (pass: boolean) =>
    act(async () => {
      await store.transact((tx) => markStep(tx, id, index, { pass }));
      setRevisited(undefined);
    });
  const finish = () => act(() => store.transact((tx) => finishRun(tx, id)));

  const footer = open && (
    <>
      <Banner tone="danger" text={error} />
      {unanswered < 0 && <Button kind="primary" label="Finish" onPress={finish} />}
      <Inline>
        <AnswerButton
          tone="danger"
          icon={X}
          label="Fail"
          chosen={steps[index]?.pass === false}
          onPress={() => mark(false)}
        />
        <AnswerButton
          tone="accent"
          icon={Check}
          label="Pass"
          chosen={steps[index]?.pass === true}
          onPress={() => mark(true)}
        />
      </Inline>
    </>
  );

  return (
    <Detail kind="inspection" id={id} title={open ? found.title : undefined} footer={footer}>
      {(run) =>
        run.outcome ? (
          <Outcome run={run} />
        ) : (
          <>
            <Stack gap="xs">
              <Inline gap="none">
                <Timer run={run} />
                <IconButton
                  label="Previous item"
                  icon={ChevronLeft}
                  disabled={index === 0}
                  onPress={() => setRevisited(index - 1)}
                />
                <IconButton
                  label="Next item"
                  icon={ChevronRight}
                  disabled={index === furthest}
                  onPress={() => setRevisited(index + 1)}
                />
              </Inline>
              <ProgressBar label="Items answered" fraction={unanswered < 0 ? 1 : unanswered / steps.length} />
            </Stack>
            <Item key={index} run={run} index={index} />
            <SourceNote text={run.source} />
          </>
        )
      }
    </Detail>
  );
}

function Timer({ run }: { run: Run }) {
  const { clock } = useStore();
  const [seconds, setSeconds] = useState(() => elapsed(run, clock.now()));
  useEffect(() => {
    const tick = () => setSeconds(elapsed(run, clock.now()));
    tick();
    const timer = setInterval(tick, SECOND / 4);
    return () => clearInterval(timer);
  }, [run, clock]);
  const left = run.limitSeconds === null ? null : run.limitSeconds - seconds;
  const over = left !== null && left < 0;
  return (
    <Text role="timer" grow ink={over ? 'danger' : 'muted'}>
      <Text variant="title" ink={over ? 'danger' : 'text'} figures>
        {formatSeconds(Math.abs(left ?? seconds))}
      </Text>
      {left === null ? ' elapsed' : over ? ' over the limit' : ' left'}
    </Text>
  );
}

function Item({ run, index }: { run: Run; index: number }) {
  const commit = useCommit();
  const step = run.steps[index] as Step;
  const [note, setNote] = useState(step.note);
  const jumpers = jumpersIn(run);
  const perJumper = run.steps.length / jumpers;
  function write(text: string) {
    setNote(text);
    void commit((tx) => markStep(tx, run.id, index, { note: text }));
  }
  return (
    <Card>
      <Inline wrap>
        <Text variant="label" ink="muted" grow>
          {joinPresent([
            jumpers > 1 && `Jumper ${step.jumper} of ${jumpers}`,
            `Item ${(index % perJumper) + 1} of ${perJumper}`,
          ])}
        </Text>
        {step.critical && CRITICAL}
        {step.pass !== null && <Badge tone={step.pass ? 'accent' : 'danger'} label={step.pass ? 'Passed' : 'Failed'} />}
      </Inline>
      <Text role="heading" aria-level={2} aria-live="polite" variant={step.text.length > 80 ? 'heading' : 'title'}>
        {step.text}
      </Text>
      <TextField label="Note" placeholder="What you found" maxLength={NOTE_LIMIT} value={note} onChange={write} />
    </Card>
  );
}
