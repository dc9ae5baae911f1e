import { ZONES } from '@ca/core/dates';
import { objectiveLines, objectivesAsLines, saveMission } from '@ca/core/mission/actions';
import Plus from 'lucide-react-native/icons/plus';
import { useGo } from '../../navigation/go';
import { linesOf } from '../../state/lines';
import { useStore } from '../../state/store';
import { Chip, Chips } from '../../ui/Chip';
import { SelectField } from '../../ui/ChoiceField';
import { TextField } from '../../ui/TextField';
import { Editor, useRecordEditor } from '../records';

const emptyLine = () => ({ id: null, was: '', text: '' });

export function MissionEditor({ id }: { id?: string }) {
  const go = useGo();
  const store = useStore();
  const editor = useRecordEditor({
    kind: 'mission',
    id,
    blank: () => ({ supportedUnit: '', zone: 'Z' }),
    extra: {
      values: (mission) => ({ objectives: mission ? objectivesAsLines(store, mission.id) : [emptyLine()] }),
      schema: objectiveLines,
    },
    save: saveMission,
    onSaved: (saved) => (id ? go.back() : go.replace('mission', { id: saved })),
  });
  const { field } = editor;
  const objectives = linesOf(editor, 'objectives');
  return (
    <Editor editor={editor}>
      <TextField label="Supported unit" autoCapitalize="words" {...field('supportedUnit')} />
      <TextField label="Its mission" lines={2} {...field('statement')} />
      <TextField label="Commander’s intent" lines={2} {...field('intent')} />
      {objectives.lines.map(({ number, item, field: lineField }) => (
        <TextField
          key={number}
          label={`Objective ${number}`}
          lines={1}
          hint={item.id && !item.text ? 'Left empty, it goes to the trash' : undefined}
          {...lineField('text')}
        />
      ))}
      <Chips>
        <Chip icon={Plus} label="Add objective" onPress={() => objectives.add(emptyLine())} />
      </Chips>
      <TextField label="Your team" placeholder="Civil Affairs Team 1" {...field('team')} />
      <TextField
        label="Your team’s mission"
        hint="Who, what, when, where and why. It becomes paragraph 2 of Annex K"
        lines={2}
        {...field('teamMission')}
      />
      <SelectField
        label="Time zone"
        hint="Used in date-time groups. Where local time is off by half an hour, keep Zulu"
        options={ZONES}
        {...field('zone')}
      />
    </Editor>
  );
}
