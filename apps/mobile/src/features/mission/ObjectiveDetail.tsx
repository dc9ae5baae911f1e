import { refsTo } from '@ca/core/records/fields';
import { Text } from '../../ui/Text';
import { Detail, LinksSection, RecordsSection } from '../records';
import { useSupport } from './support';

export function ObjectiveDetail({ id }: { id: string }) {
  const { done, learned, open } = useSupport(id);
  return (
    <Detail kind="objective" id={id}>
      {(objective) => (
        <>
          <Text variant="heading">{objective.text}</Text>
          <RecordsSection title="Open" records={open} whenEmpty="No planned meeting or open task is tied to it." />
          <RecordsSection title="Learned" records={learned} whenEmpty="No finding is tied to it." />
          <RecordsSection title="Done" records={done} whenEmpty="No meeting held or task finished is tied to it." />
          <LinksSection title="Mission" links={refsTo('mission', objective.missionId)} />
        </>
      )}
    </Detail>
  );
}
