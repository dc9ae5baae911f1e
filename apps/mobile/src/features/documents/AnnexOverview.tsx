import { detailsOf } from '@ca/core/documents/annex/paragraphs';
import { markFinal } from '@ca/core/documents/final';
import { ANNEX_FORMATS, DOCUMENT_STATUSES } from '@ca/core/documents/records';
import { joinPresent } from '@ca/core/text';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { Rows } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useAnnexCheck } from './annex-check';
import { FillSheet } from './FillSheet';
import { type Doc, useAccess } from './hooks';
import { Outline, useParagraphStates } from './Outline';
import { StatusBanners } from './Status';

interface Props {
  annex: Doc;
  /** The paragraph open beside it. */
  current?: string;
  onOpen(key: string): void;
  /** Saves that paragraph, and resolves to whether that worked. */
  saveFirst?(): Promise<boolean>;
}

/** How far the annex has come, what can be done to the whole of it, and its paragraphs. */
export function AnnexOverview({ annex, current, onOpen, saveFirst = async () => true }: Props) {
  const go = useGo();
  const { editable } = useAccess(annex);
  const commit = useCommit();
  const check = useAnnexCheck(annex.id, onOpen);
  const { states, progress } = useParagraphStates(annex);
  const [filling, setFilling] = useState(false);

  async function finalise() {
    if ((await saveFirst()) && (await check.passes('Mark final anyway'))) await commit((tx) => markFinal(tx, annex.id));
  }
  return (
    <>
      <Text variant="small" ink="muted">
        {joinPresent([DOCUMENT_STATUSES[annex.status], ANNEX_FORMATS[detailsOf(annex).format], progress])}
      </Text>
      <StatusBanners doc={annex} />
      {editable && (
        <Rows>
          <Row icon={ListPlus} title="Fill the whole annex" onPress={async () => setFilling(await saveFirst())} />
          <Row
            icon={Settings2}
            title="Heading, ending, sketch"
            onPress={() => go.to('annexDetails', { id: annex.id })}
          />
          <Row icon={BadgeCheck} title="Check and mark final" onPress={finalise} />
        </Rows>
      )}
      <Outline annexId={annex.id} states={states} current={current} onOpen={onOpen} />
      {filling && <FillSheet annex={annex} onClose={() => setFilling(false)} />}
      {check.sheet}
    </>
  );
}
