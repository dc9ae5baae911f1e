import { currentMission } from '@ca/core/mission/picture';
import { useLinkedTo, useSelect } from '../../state/store';
import { Field } from '../../ui/Field';
import { LinksField } from '../records';

const LABEL = 'Supports objectives';

/** Ties a record to the supported unit's objectives. */
export function ObjectivesField(props: { value: string[] | undefined; onChange(ids: string[]): void }) {
  const objectives = useLinkedTo('objective', useSelect(currentMission)?.id ?? '');
  if (objectives.length === 0 && !props.value?.length) {
    return <Field label={LABEL} hint="Set the mission under Plan to tie this to the supported unit’s objectives." />;
  }
  return <LinksField label={LABEL} kind="objective" among={objectives} {...props} />;
}
