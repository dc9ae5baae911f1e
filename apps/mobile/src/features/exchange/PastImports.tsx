import { formatDateTime } from '@ca/core/dates';
import { importTable, pastImports, undoImport } from '@ca/core/interchange/imports';
import { type Kind, typeOf } from '@ca/core/records/catalog';
import { count, joinPresent } from '@ca/core/text';
import { useAction } from '../../state/action';
import { useQuery, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';

const SHOWN = 10;

export const countOf = (n: number, kind: Kind) => count(n, typeOf(kind).noun.toLowerCase());

export function useUndo() {
  const store = useStore();
  const { toast } = usePrompts();
  return async (importId: string, kind: Kind) => {
    const { removed, trashed, kept } = await undoImport(store, importId);
    const sentences = [
      `Removed ${countOf(removed + trashed, kind)}.`,
      trashed > 0 && `You can restore the ${count(trashed, 'one')} edited, linked or shared from the trash.`,
      kept > 0 && `Kept ${count(kept, 'one')} that a teammate now owns.`,
    ];
    toast({ text: joinPresent(sentences, ' ') });
  };
}

export function PastImports() {
  const imports = useQuery([importTable], pastImports);
  const { ask } = usePrompts();
  const undo = useUndo();
  const { run, busy, error } = useAction();
  if (imports.length === 0) return null;
  return (
    <Section title="Recent imports">
      <Banner tone="danger" text={error} />
      <Rows>
        {imports.slice(0, SHOWN).map(({ id, file, kind, at, total }) => {
          const question = {
            title: 'Undo this import?',
            text: `This removes the ${countOf(total, kind)} that ${file} added.`,
            answers: { undo: 'Undo import' },
            destructive: true,
          };
          const onPress = () => run(async () => (await ask(question)) && undo(id, kind));
          return (
            <Row
              key={id}
              title={file}
              detail={joinPresent([countOf(total, kind), formatDateTime(at)])}
              control={<Button kind="quiet" label="Undo" name={`Undo ${file}`} disabled={busy} onPress={onPress} />}
            />
          );
        })}
      </Rows>
    </Section>
  );
}
