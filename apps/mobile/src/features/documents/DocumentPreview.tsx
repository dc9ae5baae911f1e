import type { DocumentModel } from '@ca/core/documents/model';
import { count } from '@ca/core/text';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../state/action';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { column } from '../../ui/List';
import { Spinner } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { space, themedStyles, useStyles } from '../../ui/theme';
import { type ExportFormat, unprintableNotice, useExport } from './export';
import { Pages } from './Pages';
import { usePrinter } from './printer';

interface Props {
  /** Memoise it: each new object is laid out afresh. */
  model: DocumentModel;
  /** The paragraph whose page is brought into view. */
  anchor?: string;
  /** Runs before each export, and resolves to what to export, or to null to call it off. */
  approve?(): Promise<DocumentModel | null>;
}

/** The pages of any document, and its export as PDF, Word or text. It fills its parent, such as `<Screen fill>`. */
export function DocumentPreview({ model, anchor, approve }: Props) {
  const styles = useStyles(sheets);
  const { printer, error: loadError } = usePrinter();
  const { run, busy, error } = useAction();
  const exportAs = useExport();
  const [format, setFormat] = useState<ExportFormat>();
  const [zoomed, setZoomed] = useState(false);
  const layout = printer?.layOut(model);

  const start = (chosen: ExportFormat) =>
    run(async () => {
      setFormat(chosen);
      const approved = approve ? await approve() : model;
      if (approved) await exportAs(approved, chosen);
    });
  const exporting = (chosen: ExportFormat) => ({ busy: busy && format === chosen, onPress: () => start(chosen) });

  return (
    <View style={styles.frame}>
      <Inline gap="none" style={styles.bar}>
        <Text variant="label" ink="muted" grow>
          {layout ? count(layout.pages.length, 'page') : ''}
        </Text>
        <IconButton label="Copy as text" icon={Copy} onPress={() => start('copy')} />
        <IconButton
          label={zoomed ? 'Zoom out' : 'Zoom in'}
          icon={zoomed ? ZoomOut : ZoomIn}
          onPress={() => setZoomed(!zoomed)}
        />
      </Inline>
      {layout ? (
        <Pages layout={layout} zoomed={zoomed} anchor={anchor} />
      ) : (
        <Stack grow>{!loadError && <Spinner />}</Stack>
      )}
      <View style={styles.footer}>
        <Stack gap="s" style={styles.exports}>
          <Banner tone="warning" text={unprintableNotice(layout?.unprintable ?? [])} />
          <Banner tone="danger" text={error ?? loadError} />
          <Inline>
            <Button label="Text" name="Export text" {...exporting('txt')} />
            <Button label="Word" name="Export Word" {...exporting('docx')} />
            <Button grow kind="primary" icon={Download} label="Export PDF" {...exporting('pdf')} />
          </Inline>
        </Stack>
      </View>
    </View>
  );
}

const sheets = themedStyles((theme) => ({
  frame: { flex: 1, backgroundColor: theme.well },
  bar: { paddingLeft: space.l, paddingRight: space.xs },
  footer: { borderTopWidth: 1, borderColor: theme.line, backgroundColor: theme.surface },
  exports: { ...column, paddingHorizontal: space.l, paddingVertical: space.m },
}));
