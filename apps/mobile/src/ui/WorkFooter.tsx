import type { PropsWithChildren } from 'react';
import { Button } from './Button';
import { ProgressBar } from './Progress';

interface Props {
  /** What is being done. */
  label: string;
  /** As `useLongWork` gives it. */
  work: { progress?: number; cancel(): void };
}

/** A screen's main action, which gives way to a bar and Cancel while its work runs. */
export function WorkFooter({ label, work: { progress, cancel }, children }: PropsWithChildren<Props>) {
  if (progress === undefined) return children;
  return (
    <>
      <ProgressBar label={label} fraction={progress} />
      <Button label="Cancel" onPress={cancel} />
    </>
  );
}
