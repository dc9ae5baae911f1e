import { FINDINGS_PER_CELL, type MessageDraft } from '@ca/core/assistant/draft';
import type { Attachment } from '@ca/core/assistant/protocol';
import { CATEGORIES, findingsIn, MATRIX, VARIABLES } from '@ca/core/frameworks/coverage';
import { type Cell, cellName } from '@ca/core/records/finding';
import { formatSize } from '@ca/core/sizes';
import { count } from '@ca/core/text';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Picture from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useList } from '../../state/store';
import { Button } from '../../ui/Button';
import { Rows } from '../../ui/Card';
import { Chip, Chips } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { iconOf, LinkChip, RecordPicker } from '../records';
import type { Drafting } from './draft';

const KINDS = { engagement: 'Engagements', finding: 'Findings', task: 'Tasks', mission: 'Mission' } as const;
type Kind = keyof typeof KINDS;

const CELLS: Cell[] = [
  ...MATRIX,
  ...VARIABLES.map((pmesii) => ({ pmesii, ascope: null })),
  ...CATEGORIES.map((ascope) => ({ pmesii: null, ascope })),
];

export const fileIcon = ({ mime }: Attachment) => (mime === 'image/jpeg' ? Picture : FileText);

function toggled<Item>(items: Item[], item: Item, keyOf: (item: Item) => string): Item[] {
  const others = items.filter((other) => keyOf(other) !== keyOf(item));
  return others.length < items.length ? others : [...items, item];
}
const toggleRecord = (kind: Kind, id: string) => (draft: MessageDraft) => ({
  records: toggled(draft.records, { kind, id }, (record) => record.id),
});
const toggleCell = (cell: Cell) => (draft: MessageDraft) => ({ cells: toggled(draft.cells, cell, cellName) });

interface Props {
  draft: Drafting;
  /** Shows the work's failure. */
  run(work: () => Promise<unknown>): void;
}

export function AttachedChips({ draft, run }: Props) {
  const { files, records, cells } = draft.value;
  const removable = (name: string) => ({ selected: true, name: `Remove ${name}`, trailingIcon: X });
  return (
    <>
      {files.map((file) => (
        <Chip
          key={file.id}
          {...removable(file.name)}
          icon={fileIcon(file)}
          label={`${file.name} · ${formatSize(file.sizeBytes)}`}
          onPress={() => run(() => draft.removeFile(file.id))}
        />
      ))}
      {cells.map((cell) => (
        <Chip
          key={cellName(cell)}
          {...removable(cellName(cell))}
          icon={Grid3x3}
          label={cellName(cell)}
          onPress={() => draft.change(toggleCell(cell))}
        />
      ))}
      {records.map(({ kind, id }) => (
        <LinkChip key={id} kind={kind} id={id} onRemove={() => draft.change(toggleRecord(kind, id))} />
      ))}
    </>
  );
}

export function AttachSheet({ draft, run, onClose }: Props & { onClose(): void }) {
  const [picking, setPicking] = useState<Kind | 'cells'>();
  if (picking === 'cells') return <CellPicker draft={draft} onClose={onClose} />;
  if (picking) return <KindPicker kind={picking} draft={draft} onClose={onClose} />;
  // It closes afterwards: iOS cannot present a picker from a sheet that is on its way out.
  const pick = (work: () => Promise<void>) => () => run(() => work().finally(onClose));
  return (
    <Sheet title="Attach" onClose={onClose}>
      <Rows>
        <Row icon={FileText} title="PDF or image" detail="Up to 5, of 20 MB each" onPress={pick(draft.attachFiles)} />
        <Row icon={Camera} title="Take a photo" onPress={pick(() => draft.attachPhoto('camera'))} />
        <Row icon={Picture} title="Choose a photo" onPress={pick(() => draft.attachPhoto('library'))} />
      </Rows>
      <Rows>
        {(Object.keys(KINDS) as Kind[]).map((kind) => (
          <Row key={kind} icon={iconOf(kind)} title={KINDS[kind]} onPress={() => setPicking(kind)} />
        ))}
        <Row icon={Grid3x3} title="Framework cells" onPress={() => setPicking('cells')} />
      </Rows>
    </Sheet>
  );
}

function KindPicker({ kind, draft, onClose }: { kind: Kind; draft: Drafting; onClose(): void }) {
  return (
    <RecordPicker
      title={KINDS[kind]}
      records={useList(kind)}
      chosen={draft.value.records.map(({ id }) => id)}
      onPick={({ id }) => draft.change(toggleRecord(kind, id))}
      onClose={onClose}
    />
  );
}

function CellPicker({ draft, onClose }: { draft: Drafting; onClose(): void }) {
  const findings = useList('finding');
  const filled = useMemo(
    () => CELLS.map((cell) => ({ cell, size: findingsIn(findings, cell).length })).filter(({ size }) => size > 0),
    [findings],
  );
  const chosen = draft.value.cells.map(cellName);
  return (
    <Sheet title="Framework cells" onClose={onClose} footer={<Button kind="primary" label="Done" onPress={onClose} />}>
      <Text ink="muted">
        {filled.length > 0
          ? `A cell sends its findings, the newest ${FINDINGS_PER_CELL} at most.`
          : 'No cell has a finding yet. Add them under Plan, Frameworks.'}
      </Text>
      <Chips>
        {filled.map(({ cell, size }) => (
          <Chip
            key={cellName(cell)}
            role="checkbox"
            label={`${cellName(cell)} · ${size}`}
            name={`${cellName(cell)}, ${count(size, 'finding')}`}
            selected={chosen.includes(cellName(cell))}
            onPress={() => draft.change(toggleCell(cell))}
          />
        ))}
      </Chips>
    </Sheet>
  );
}
