import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type PropsWithChildren, useState } from 'react';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { space, TOUCH } from './theme';

interface Props extends PropsWithChildren {
  label: string;
  startOpen?: boolean;
  /** Set while a field inside has an error, which must not stay hidden. */
  forceOpen?: boolean;
}

/** The part of a form that unfolds. */
export function Disclosure({ label, startOpen = false, forceOpen = false, children }: Props) {
  const [open, setOpen] = useState(startOpen);
  if (forceOpen && !open) setOpen(true);
  return (
    <Stack gap="s">
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={{ minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.s }}
      >
        <Icon glyph={open ? ChevronUp : ChevronDown} ink="accent" />
        <Text variant="label" ink="accent" grow>
          {label}
        </Text>
      </Touchable>
      {open && <Stack style={{ paddingBottom: space.s }}>{children}</Stack>}
    </Stack>
  );
}
