import { CATEGORIES, type Coverage, MATRIX, STALE_DAYS, VARIABLES } from '@ca/core/frameworks/coverage';
import { ASCOPE, type Cell, cellName, PMESII } from '@ca/core/records/finding';
import { count, joinPresent } from '@ca/core/text';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { radius, space, themedStyles, useStyles } from '../../ui/theme';

const SHORT = { ...ASCOPE, structures: 'Struct.', capabilities: 'Capab.', organizations: 'Orgs' };
const CELL = 44;
const GUTTER = 2;
const LABEL = 82;

export const describeCell = (cell: Cell, coverage: Coverage) =>
  `${cellName(cell)}: ${joinPresent([count(coverage.count, 'finding'), coverage.stale && 'stale'], ', ')}`;

export function Matrix({ coverage, onOpen }: { coverage(cell: Cell): Coverage; onOpen(cell: Cell): void }) {
  const styles = useStyles(sheets);
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(screen.width - 2 * space.l);
  const roomy = width > 640;
  const labelWidth = (roomy ? 160 : LABEL) * screen.fontScale;
  // Cells never shrink below a fingertip; with no room beside them, a row's name goes above it.
  const beside = width >= labelWidth + CATEGORIES.length * (CELL + GUTTER);
  const Line = beside ? Inline : Stack;
  const label = beside && { width: labelWidth };
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.matrix}>
      <Inline gap="none" aria-hidden>
        <View style={label} />
        {CATEGORIES.map((ascope) => (
          <Text key={ascope} variant="caption" ink="muted" centred grow numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {(roomy ? ASCOPE : SHORT)[ascope]}
          </Text>
        ))}
      </Inline>
      {VARIABLES.map((pmesii) => (
        <Line key={pmesii} gap="none">
          <Text aria-hidden variant={roomy ? 'label' : 'caption'} style={label}>
            {PMESII[pmesii]}
          </Text>
          <Inline gap="none" grow={beside}>
            {CATEGORIES.map((ascope) => (
              <MatrixCell
                key={ascope}
                cell={{ pmesii, ascope }}
                coverage={coverage({ pmesii, ascope })}
                onOpen={onOpen}
              />
            ))}
          </Inline>
        </Line>
      ))}
      {MATRIX.some((cell) => coverage(cell).stale) && (
        <View style={styles.legend}>
          <Badge plain tone="warning" icon={ClockAlert} label={`Cells with nothing newer than ${STALE_DAYS} days`} />
        </View>
      )}
    </View>
  );
}

function MatrixCell({ cell, coverage, onOpen }: { cell: Cell; coverage: Coverage; onOpen(cell: Cell): void }) {
  const styles = useStyles(sheets);
  const findings = coverage.count;
  const depth =
    findings === 0 ? 'gap' : coverage.stale ? 'stale' : findings < 3 ? 'few' : findings < 5 ? 'some' : 'many';
  const ink = ({ gap: 'muted', stale: 'warning', few: 'text', some: 'text', many: 'onAccent' } as const)[depth];
  return (
    <Touchable aria-label={describeCell(cell, coverage)} onPress={() => onOpen(cell)} style={styles.target}>
      <View style={[styles.cell, styles[depth]]}>
        <Text variant="strong" ink={ink} figures maxFontSizeMultiplier={1.2}>
          {findings === 0 ? '+' : findings > 999 ? '1k+' : findings}
        </Text>
        {coverage.stale && (
          <View style={styles.mark}>
            <Icon glyph={ClockAlert} ink="warning" size={12} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const sheets = themedStyles((theme) => ({
  matrix: { gap: GUTTER },
  target: { flex: 1, minWidth: CELL, height: CELL + GUTTER, padding: 1.5 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.s },
  gap: { borderWidth: 1, borderStyle: 'dashed', borderColor: theme.edge },
  stale: { backgroundColor: theme.warningTint },
  few: { backgroundColor: theme.accentTint },
  some: { backgroundColor: theme.accentMid },
  many: { backgroundColor: theme.accent },
  mark: { position: 'absolute', top: 3, right: 3 },
  legend: { marginTop: space.s },
}));
