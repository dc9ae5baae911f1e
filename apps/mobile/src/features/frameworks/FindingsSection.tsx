import Plus from 'lucide-react-native/icons/plus';
import { useGo } from '../../navigation/go';
import { Button } from '../../ui/Button';
import { LinkedSection } from '../records';

/** The findings that came from one meeting or assessment, with the way to add another. */
export function FindingsSection({ kind, id }: { kind: 'engagement' | 'assessment'; id: string }) {
  const go = useGo();
  const add = () => go.to('editFinding', { sourceKind: kind, sourceId: id });
  return (
    <LinkedSection
      title="Findings"
      kind="finding"
      to={id}
      whenEmpty="What you learned here feeds the crosswalk and Annex K."
      action={<Button kind="quiet" icon={Plus} label="Add finding" onPress={add} />}
    />
  );
}
