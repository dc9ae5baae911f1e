import { CATEGORIES, type Coverage, coverageOf, MATRIX, STALE_DAYS, VARIABLES } from '@ca/core/frameworks/coverage';
import { guideTo } from '@ca/core/frameworks/guide';
import { type Cell, cellName } from '@ca/core/records/finding';
import { count } from '@ca/core/text';
import { useMemo, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useList, useStore } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { RadioChips } from '../../ui/Chip';
import { Inline } from '../../ui/Layout';
import { Scroll } from '../../ui/Page';
import { Stats } from '../../ui/Stats';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { radius, space, themedStyles, useStyles } from '../../ui/theme';
import { toParams } from './cell-params';
import { describeCell, Matrix } from './Matrix';

const VIEWS = { pmesii: 'PMESII-PT', ascope: 'ASCOPE', matrix: 'Matrix' };
const CELLS = {
  pmesii: VARIABLES.map((pmesii): Cell => ({ pmesii, ascope: null })),
  ascope: CATEGORIES.map((ascope): Cell => ({ pmesii: null, ascope })),
  matrix: MATRIX,
};
type View = keyof typeof VIEWS;

export function Frameworks() {
  const go = useGo();
  const { clock } = useStore();
  const findings = useList('finding');
  const coverage = useMemo(() => coverageOf(findings, clock.now()), [findings, clock]);
  const [view, setView] = useState<View>('matrix');
  const cells: Cell[] = CELLS[view];
  const filled = cells.map(coverage).filter((cell) => cell.count > 0);
  const halfPlaced = findings.length - filled.reduce((sum, cell) => sum + cell.count, 0);
  const open = (cell: Cell) => go.to('cell', toParams(cell));
  return (
    <Scroll gap="m">
      <RadioChips label="Framework" options={VIEWS} value={view} onChange={setView} />
      <Stats
        figures={[
          [filled.length, `of ${cells.length} cells filled`],
          [cells.length - filled.length, cells.length - filled.length === 1 ? 'gap' : 'gaps'],
          [filled.filter((cell) => cell.stale).length, `over ${STALE_DAYS} days old`],
        ]}
      />
      {view === 'matrix' && halfPlaced > 0 && (
        <Banner
          text={`The matrix leaves out ${count(halfPlaced, 'finding')} filed under only PMESII-PT or only ASCOPE. Edit a finding to give it both.`}
        />
      )}
      {view === 'matrix' ? (
        <Matrix coverage={coverage} onOpen={open} />
      ) : (
        <Inline wrap style={{ alignItems: 'stretch' }}>
          {cells.map((cell) => (
            <Tile key={cellName(cell)} cell={cell} coverage={coverage(cell)} onPress={() => open(cell)} />
          ))}
        </Inline>
      )}
    </Scroll>
  );
}

function Tile({ cell, coverage, onPress }: { cell: Cell; coverage: Coverage; onPress(): void }) {
  const styles = useStyles(sheets);
  const empty = coverage.count === 0;
  return (
    <Touchable aria-label={describeCell(cell, coverage)} onPress={onPress} style={[styles.tile, empty && styles.gap]}>
      <Text variant="strong">{cellName(cell)}</Text>
      <Text variant="small" ink="muted" style={styles.about}>
        {guideTo(cell).belongs}
      </Text>
      <Inline wrap gap="xs">
        <Badge tone={empty ? 'neutral' : 'accent'} label={empty ? 'Gap' : count(coverage.count, 'finding')} />
        {coverage.stale && <Badge tone="warning" label="Stale" />}
      </Inline>
    </Touchable>
  );
}

const sheets = themedStyles((theme) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 140,
    gap: space.xs,
    padding: space.m,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  gap: { borderStyle: 'dashed', borderColor: theme.edge, backgroundColor: theme.background },
  about: { flexGrow: 1 },
}));
