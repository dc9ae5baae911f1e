import { backupTimes, putOffReminder, reminderDue } from '@ca/core/backup/status';
import { HOUR, SECOND } from '@ca/core/clock';
import { count } from '@ca/core/text';
import X from 'lucide-react-native/icons/x';
import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { useSelect, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';

const DueContext = createContext(0);

/** Counting reads every table, so it is done once for all tabs, after the first screen and not at each save. */
export function ReminderProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const revision = useSelect((of) => of.revision(backupTimes));
  const [due, setDue] = useState({ records: 0, revision });
  useEffect(() => {
    const check = () => setDue({ records: reminderDue(store), revision });
    const [soon, hourly] = [setTimeout(check, 5 * SECOND), setInterval(check, HOUR)];
    return () => {
      clearTimeout(soon);
      clearInterval(hourly);
    };
  }, [store, revision]);
  return <DueContext value={due.revision === revision ? due.records : 0}>{children}</DueContext>;
}

export function Reminder() {
  const go = useGo();
  const commit = useCommit();
  const records = useContext(DueContext);
  if (records === 0) return null;
  return (
    <Inline gap="none">
      <Stack grow>
        <Banner
          tone="warning"
          text={`${count(records, 'record exists', 'records exist')} only on this device.`}
          action={{ label: 'Back up', onPress: () => go.to('backup') }}
        />
      </Stack>
      <IconButton label="Remind me in three days" icon={X} onPress={() => commit(putOffReminder)} />
    </Inline>
  );
}
