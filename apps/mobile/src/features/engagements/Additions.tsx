import { ASCOPE, PMESII } from '@ca/core/records/finding';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { linesOf } from '../../state/lines';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, Chips } from '../../ui/Chip';
import { SelectField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import type { EngagementForm } from './form';

/** Findings and follow-ups jotted down during the meeting. They are saved with it, already linked. */
export function Additions({ form }: { form: EngagementForm }) {
  const findings = linesOf(form, 'newFindings');
  const tasks = linesOf(form, 'newTasks');
  return (
    <Stack gap="s">
      {findings.lines.map(({ number, field, remove }) => (
        <Card key={number}>
          <TextField
            label={`Finding ${number}`}
            lines={1}
            {...field('text')}
            trailing={<IconButton label={`Remove finding ${number}`} icon={X} onPress={remove} />}
          />
          <SelectField
            label="PMESII-PT"
            options={PMESII}
            {...field('pmesii')}
            onClear={() => field('pmesii').onChange(null)}
          />
          <SelectField
            label="ASCOPE"
            options={ASCOPE}
            {...field('ascope')}
            onClear={() => field('ascope').onChange(null)}
          />
        </Card>
      ))}
      {tasks.lines.map(({ number, field, remove }) => (
        <Card key={number}>
          <TextField
            label={`Follow-up ${number}`}
            {...field('title')}
            trailing={<IconButton label={`Remove follow-up ${number}`} icon={X} onPress={remove} />}
          />
          <DateField label="Due" optional {...field('dueOn')} />
        </Card>
      ))}
      <Chips>
        <Chip icon={Plus} label="Finding" name="Add finding" onPress={() => findings.add({ text: '' })} />
        <Chip icon={Plus} label="Follow-up" name="Add follow-up" onPress={() => tasks.add({ title: '' })} />
      </Chips>
    </Stack>
  );
}
