import { formatDate, formatDateTime } from '@ca/core/dates';
import { KINDS } from '@ca/core/records/catalog';
import type { Transaction } from '@ca/core/store/transaction';
import {
  copyConflict,
  currentOf,
  differences,
  dismissConflict,
  expiryOf,
  type Listed,
  mayRestore,
  recordWith,
  restoreConflict,
} from '@ca/core/sync/conflicts';
import type { Version } from '@ca/core/sync/version';
import { joinPresent } from '@ca/core/text';
import GitCompare from 'lucide-react-native/icons/git-compare';
import { useCallback, useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useCommit } from '../../state/action';
import { useQuery, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Rows, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Inline, Stack } from '../../ui/Layout';
import { usePrompts } from '../../ui/Prompts';
import { Text } from '../../ui/Text';
import { LinkRow } from '../records';
import { describeValue, fieldLabel, paragraphName, REASONS } from './describe';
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

function Side({ label, field, value, version }: { label: string; field: string; value: unknown; version: Version }) {
  const nameOf = useNameOf();
  const text = describeValue(useStore(), nameOf, field, field === 'deleted' ? Boolean(value) : value);
  return (
    <Stack gap="xs">
      <Text variant="caption" ink="muted">
        {label} · {nameOf(version.author)} · {formatDateTime(version.at)}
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
  const { ask, toast } = usePrompts();
  const fields = useQuery(
    KINDS,
    useCallback(() => differences(store, conflict), [store, conflict]),
  );
  /** What stood when the user began to restore single fields. The other fields are still its author's. */
  const [mergedInto, setMergedInto] = useState<Version>();
  const current = mergedInto ?? currentOf(store, conflict);
  const expiry = expiryOf(conflict);

  async function settle(action: (tx: Transaction, key: string) => unknown, text: string) {
    if (!(await commit((tx) => action(tx, conflict.key)))) return;
    go.back();
    toast({ text });
  }
  async function dismiss() {
    const question = { title: 'Dismiss this version?', text: 'It is erased from this device.' };
    if (await ask({ ...question, answers: { erase: 'Erase it' }, destructive: true }))
      await settle(dismissConflict, 'Dismissed');
  }
  const restorable = mayRestore(store, conflict);
  async function restoreOnly(field: string, kept: unknown) {
    if (!(await commit((tx) => tx.update(conflict.kind, conflict.id, { [field]: kept })))) return;
    setMergedInto(current);
    toast({ text: `${fieldLabel(field)} restored` });
  }
  // Two people often changed different fields, and restoring the whole version would undo the other's change.
  const restoreField = (field: string, kept: unknown) =>
    restorable &&
    conflict.part === 'main' &&
    (fields.length > 1 || mergedInto) &&
    field !== 'deleted' &&
    kept !== undefined && (
      <Button
        kind="quiet"
        label="Restore only this"
        name={`Restore only ${fieldLabel(field)}`}
        onPress={() => restoreOnly(field, kept)}
      />
    );
  const main = restorable
    ? { label: 'Restore', onPress: () => settle(restoreConflict, 'Restored') }
    : recordWith(store, conflict) && {
        label: 'Keep a private copy',
        onPress: () => settle(copyConflict, 'Saved as a private record'),
      };

  return (
    <Screen
      title="Conflict"
      footer={
        mergedInto ? (
          <Button kind="primary" label="Keep the rest as it is" onPress={() => settle(dismissConflict, 'Settled')} />
        ) : (
          <Inline>
            <Button grow={!main} label="Dismiss" onPress={dismiss} />
            {main && <Button grow kind="primary" {...main} />}
          </Inline>
        )
      }
    >
      <Banner
        text={joinPresent([REASONS[conflict.reason].text, expiry ? `Kept until ${formatDate(expiry)}.` : null], ' ')}
      />
      {current && (
        <Rows>
          <LinkRow link={conflict} />
        </Rows>
      )}
      {fields.length === 0 && <Text ink="muted">The record now says the same as this version.</Text>}
      {fields.map(({ field, kept, current: now }) => (
        <Section
          key={field}
          title={(field === 'body' && paragraphName(store, conflict)) || fieldLabel(field)}
          action={restoreField(field, kept)}
        >
          <Card>
            <Side label={REASONS[conflict.reason].label} field={field} value={kept} version={conflict.version} />
            {current && <Side label="Current" field={field} value={now} version={current} />}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
