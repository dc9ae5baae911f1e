import { type Kind, type Stored, typeOf } from '@ca/core/records/catalog';
import { createMatcher } from '@ca/core/records/matching';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useList } from '../../state/store';
import { Button } from '../../ui/Button';
import { Chip, Chips } from '../../ui/Chip';
import { Field, type FieldProps } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { RecordRow, useLinkTitles } from './RecordRow';

/** The records that hold every word of the query. Typing never waits for it. */
export function useMatches<Record extends Stored>(records: readonly Record[], query: string) {
  const [match] = useState(createMatcher);
  const deferred = useDeferredValue(query);
  return useMemo(() => match(records, deferred), [match, records, deferred]);
}

interface PickerProps {
  title: string;
  records: readonly Stored[];
  /** The ids that are ticked. Without it, one tap picks a record and closes the sheet. */
  chosen?: readonly string[];
  onPick(record: Stored): void;
  onClose(): void;
}

export function RecordPicker({ title, records, chosen, onPick, onClose }: PickerProps) {
  const [query, setQuery] = useState('');
  function pick(record: Stored) {
    onPick(record);
    if (!chosen) onClose();
  }
  return (
    <Sheet
      fill
      title={title}
      onClose={onClose}
      footer={chosen && <Button kind="primary" label="Done" onPress={onClose} />}
    >
      <List
        items={useMatches(records, query)}
        header={<SearchField label="Search" value={query} onChange={setQuery} />}
        empty={<Text ink="muted">{query ? 'Nothing matches.' : 'There is nothing to choose from yet.'}</Text>}
        render={(record) => {
          const checked = chosen?.includes(record.id);
          const tick = chosen && <Icon glyph={checked ? CircleCheck : Circle} ink={checked ? 'accent' : 'muted'} />;
          return (
            <RecordRow record={record} checked={checked} current={false} trailing={tick} onPress={() => pick(record)} />
          );
        }}
      />
    </Sheet>
  );
}

export function LinkChip({ kind, id, onRemove }: { kind: Kind; id: string; onRemove(): void }) {
  const title = useLinkTitles([{ kind, id }]);
  return <Chip selected label={title} name={`Remove ${title}`} trailingIcon={X} onPress={onRemove} />;
}

interface LinksFieldProps extends FieldProps<string[] | undefined> {
  kind: Kind;
  onChange(ids: string[]): void;
  /** At most one. */
  single?: boolean;
  /** Those that may be chosen, when not all of the kind. */
  among?: readonly Stored[];
}

/** The ids of linked records of one kind. */
export function LinksField({ kind, value = [], onChange, single, among, ...field }: LinksFieldProps) {
  const [picking, setPicking] = useState(false);
  const all = useList(kind);
  const toggle = (id: string) => onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <Field {...field}>
      <Chips>
        {value.map((id) => (
          <LinkChip key={id} kind={kind} id={id} onRemove={() => toggle(id)} />
        ))}
        {!(single && value.length > 0) && (
          <Chip
            icon={Plus}
            label={`Choose ${typeOf(kind).noun.toLowerCase()}`}
            name={`Choose: ${field.label}`}
            onPress={() => setPicking(true)}
          />
        )}
      </Chips>
      {picking && (
        <RecordPicker
          title={field.label}
          records={among ?? all}
          chosen={single ? undefined : value}
          onPick={({ id }) => toggle(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

/** A link to at most one record. */
export function LinkField({
  value,
  onChange,
  ...field
}: Omit<LinksFieldProps, 'value' | 'onChange'> & {
  value: string | null | undefined;
  onChange(id: string | null): void;
}) {
  return <LinksField {...field} single value={value ? [value] : []} onChange={([id]) => onChange(id ?? null)} />;
}
