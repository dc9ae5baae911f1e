import { Card } from './Card';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

/** A few headline figures, each over its caption. */
export function Stats({ figures }: { figures: [figure: number | string, caption: string][] }) {
  return (
    <Card>
      <Inline top gap="m" style={{ justifyContent: 'space-between' }}>
        {figures.map(([figure, caption]) => (
          <Stack key={caption} gap="none" accessible style={{ flexShrink: caption.includes(' ') ? 1 : 0 }}>
            <Text variant="heading" figures>
              {figure}
            </Text>
            <Text variant="small" ink="muted">
              {caption}
            </Text>
          </Stack>
        ))}
      </Inline>
    </Card>
  );
}
