import { checkAnnex, type Problem } from '@ca/core/documents/annex/check';
import { IS_FINAL } from '@ca/core/store/transaction';
import { useFocusEffect } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Rows } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

interface Pending {
  problems: Problem[];
  anyway: string;
  resolve(proceed: boolean): void;
}

/** The check before an annex is exported or made final. Render `sheet`; `passes` resolves to whether to go on. */
export function useAnnexCheck(id: string, openParagraph: (key: string) => void) {
  const store = useStore();
  const go = useGo();
  const { toast } = usePrompts();
  const [pending, setPending] = useState<Pending>();
  // A browser's Forward changes the screen under it.
  useFocusEffect(
    useCallback(() => {
      if (!pending) return;
      return () => {
        setPending(undefined);
        pending.resolve(false);
      };
    }, [pending]),
  );

  function passes(anyway: string): Promise<boolean> {
    const annex = store.get('document', id);
    const problems = annex?.form === 'annexK' ? checkAnnex(store, annex) : [];
    return new Promise((resolve) => (problems.length > 0 ? setPending({ problems, anyway, resolve }) : resolve(true)));
  }
  function answer(proceed: boolean) {
    setPending(undefined);
    pending?.resolve(proceed);
  }
  function mend({ section }: Problem) {
    answer(false);
    if (section) openParagraph(section);
    else if (store.get('document', id)?.status === 'final') toast({ text: IS_FINAL });
    else go.to('annexDetails', { id });
  }

  const sheet = pending && (
    <Sheet
      title="Check the annex"
      onClose={() => answer(false)}
      footer={<Button kind="primary" label={pending.anyway} onPress={() => answer(true)} />}
    >
      <Rows>
        {pending.problems.map((problem) => (
          <Row
            key={problem.title + problem.detail}
            unclipped
            title={problem.title}
            detail={problem.detail}
            trailing={<Icon glyph={ChevronRight} ink="muted" />}
            onPress={() => mend(problem)}
          />
        ))}
      </Rows>
    </Sheet>
  );
  return { passes, sheet };
}
