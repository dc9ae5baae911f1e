import { formatDate, formatDateTime } from '@ca/core/dates';
import { KINDS } from '@ca/core/records/catalog';
import {
  copyConflict,
  currentOf,
  type Difference,
  differences,
  dismissConflict,
  expiryOf,
  isBlank,
  type Listed,
  mayRestore,
  recordWith,
  restoreConflict,
  restoreField,
} from '@ca/core/sync/conflicts';
import { isFrozen } from '@ca/core/sync/parts';
import type { Version } from '@ca/core/sync/version';
import { joinPresent } from '@ca/core/text';
import GitCompare from 'lucide-react-native/icons/git-compare';
import { useCallback } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useCommit, useSaved } from '../../state/action';
import { useQuery, useSelect, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Rows, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Inline, Stack } from '../../ui/Layout';
import { usePrompts } from '../../ui/Prompts';
import { Text } from '../../ui/Text';
import { LinkRow } from '../records';
import { describeValue, fieldLabel, paragraphName, REASONS, UNSHOWN } from './describe';
import { useConflicts, useNameOf } from './state';

export function ConflictDetail({ which }: { which: string }) {
  const conflict = useConflicts().find(({ key }) => key === which);
  if (conflict) return <Comparison conflict={conflict} />;
  return (
    <Screen title="Conflict">
      <EmptyState
        icon={GitCompare}
        title="Nothing to compare"
        text="This conflict was restored, dismissed or has expired."
      />
    </Screen>
  );
}

function Side({ label, field, value, version }: { label: string; field: string; value: unknown; version?: Version }) {
  const nameOf = useNameOf();
  const text = describeValue(useStore(), nameOf, field, field === 'deleted' ? Boolean(value) : value);
  return (
    <Stack gap="xs">
      <Text variant="caption" ink="muted">
        {version ? `${label} · ${nameOf(version.author)} · ${formatDateTime(version.at)}` : label}
      </Text>
      <Text selectable ink={text ? 'text' : 'muted'}>
        {text || 'Empty'}
      </Text>
    </Stack>
  );
}

function Comparison({ conflict }: { conflict: Listed }) {
  const store = useStore();
  const go = useGo();
  const commit = useCommit();
  const saved = useSaved();
  const { ask, toast } = usePrompts();
  const fields = useQuery(
    KINDS,
    useCallback(() => differences(store, conflict).filter(({ field }) => !UNSHOWN.has(field)), [store, conflict]),
  );
  const { partlyRestored } = conflict;
  const current = currentOf(store, conflict);
  const expiry = expiryOf(conflict);
  const frozen = useSelect((from) => isFrozen(from.baseOf(conflict.kind, conflict.id) ?? {}, conflict.part));
  const explanation = [
    REASONS[conflict.reason].text,
    frozen && 'It can be restored once the document is reopened.',
    expiry ? `Kept until ${formatDate(expiry)}.` : null,
  ];

  async function settle(work: Promise<unknown>, text: string, onUndo?: () => void) {
    if (!(await saved(work))) return;
    go.back();
    toast({ text, action: onUndo && { label: 'Undo', onPress: onUndo } });
  }
  const erase = () => store.transact((tx) => dismissConflict(tx, conflict.key));
  async function dismiss() {
    const question = { title: 'Dismiss this version?', text: 'It is erased from this device.' };
    if (await ask({ ...question, answers: { erase: 'Erase it' }, destructive: true }))
      await settle(erase(), 'Dismissed');
  }
  const restorable = mayRestore(store, conflict);
  function restore() {
    const undo = store.transact((tx) => restoreConflict(tx, conflict.key));
    return settle(undo, 'Restored', async () => commit(await undo));
  }
  async function restoreOnly(difference: Difference) {
    if (await commit((tx) => restoreField(tx, conflict.key, difference)))
      toast({ text: `${fieldLabel(difference.field)} restored` });
  }
  const keepRest = () => (fields.every(({ kept }) => isBlank(kept)) ? settle(erase(), 'Settled') : dismiss());
  // Two people often changed different fields, and restoring the whole version would undo the other's change.
  const restoreButton = (difference: Difference) =>
    restorable &&
    conflict.part === 'main' &&
    (fields.length > 1 || partlyRestored) &&
    difference.field !== 'deleted' &&
    difference.kept !== undefined && (
      <Button
        kind="quiet"
        label="Restore only this"
        name={`Restore only ${fieldLabel(difference.field)}`}
        onPress={() => restoreOnly(difference)}
      />
    );
  const main = restorable
    ? { label: 'Restore', onPress: restore }
    : recordWith(store, conflict) && {
        label: 'Keep a private copy',
        onPress: () => settle(copyConflict(store, conflict), 'Saved as a private record'),
      };

  return (
    <Screen
      title="Conflict"
      footer={
        partlyRestored ? (
          <Button kind="primary" label="Keep the rest as it is" onPress={keepRest} />
        ) : (
          <Inline>
            <Button grow={!main} label="Dismiss" onPress={dismiss} />
            {main && <Button grow kind="primary" {...main} />}
          </Inline>
        )
      }
    >
      <Banner text={joinPresent(explanation, ' ')} />
      {current && (
        <Rows>
          <LinkRow link={conflict} />
        </Rows>
      )}
      {fields.length === 0 && <Text ink="muted">The record now says the same as this version.</Text>}
      {fields.map((difference) => {
        const { field, within, kept, current: now } = difference;
        return (
          <Section
            key={`${within}.${field}`}
            title={(field === 'body' && paragraphName(store, conflict)) || fieldLabel(field)}
            action={restoreButton(difference)}
          >
            <Card>
              <Side label={REASONS[conflict.reason].label} field={field} value={kept} version={conflict.version} />
              {/* After a partial restore the latest version is this user's, though these fields are not. */}
              {current && (
                <Side label="Current" field={field} value={now} version={partlyRestored ? undefined : current} />
              )}
            </Card>
          </Section>
        );
      })}
    </Screen>
  );
}
