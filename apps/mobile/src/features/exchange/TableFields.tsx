import { COLUMNS, type ColumnKey } from '@ca/core/interchange/columns';
import { headingAt, type Table, withoutHeader } from '@ca/core/interchange/table/table';
import { joinPresent } from '@ca/core/text';
import { SelectField } from '../../ui/ChoiceField';
import { Disclosure } from '../../ui/Disclosure';
import { SwitchField } from '../../ui/SwitchField';

interface Props {
  table: Table<ColumnKey>;
  /** As they were read. */
  sheets: Table<ColumnKey>[];
  onChange(table: Table<ColumnKey>): void;
}

const KEYS = Object.keys(COLUMNS) as ColumnKey[];
const LABELS = Object.fromEntries(KEYS.map((key) => [key, COLUMNS[key].label])) as Record<ColumnKey, string>;
const MOST_COLUMNS = 100;

/** Which sheet to read, and what each of its columns holds. */
export function TableFields({ table, sheets, onChange }: Props) {
  const named = (name: string) => sheets.find(({ sheet }) => sheet.name === name) ?? table;
  const original = named(table.sheet.name);

  function assign(at: number, key?: ColumnKey) {
    const others = Object.fromEntries(Object.entries(table.columns).filter(([, place]) => place !== at));
    onChange({ ...table, columns: key ? { ...others, [key]: at } : others });
  }

  return (
    <>
      {sheets.length > 1 && (
        <SelectField
          label="Sheet"
          options={Object.fromEntries(sheets.map(({ sheet }) => [sheet.name, sheet.name]))}
          value={table.sheet.name}
          onChange={(name) => onChange(named(name))}
        />
      )}
      <Disclosure label="Match columns" startOpen={Object.keys(original.columns).length === 0}>
        <SwitchField
          label="The sheet has a header row"
          value={table.rows === original.rows}
          onChange={(has) => onChange(has ? original : withoutHeader(table))}
        />
        {[...table.headings.keys()].slice(0, MOST_COLUMNS).map((at) => (
          <SelectField
            key={at}
            label={headingAt(table, at)}
            hint={joinPresent(table.rows.slice(0, 2).map((row) => row.cells[at]?.slice(0, 40)))}
            options={LABELS}
            none="Keep in the notes"
            value={KEYS.find((key) => table.columns[key] === at)}
            onChange={(key) => assign(at, key)}
            onClear={() => assign(at)}
          />
        ))}
      </Disclosure>
    </>
  );
}
