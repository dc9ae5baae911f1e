import type { Stored } from '@ca/core/records/catalog';
import { keepPhoto } from '@ca/core/sites/photos';
import { PHOTO_LIMIT, type SitePhoto } from '@ca/core/sites/records';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { Image } from 'react-native';
import { photoUri, pickPhoto } from '../../platform/photos';
import { useAction } from '../../state/action';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Inline, Stack } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { radius } from '../../ui/theme';
import { useSharedFile } from '../sync';

/** Enough to print half a page, and about half a minute at 64 kbit/s. */
const LONGEST_SIDE = 1280;

type Draft = Omit<SitePhoto, 'caption'> & { caption?: string };

export function Photo({ photo, of }: { photo: Draft; of?: Stored }) {
  const file = useSharedFile(photo.id);
  const uri = useMemo(() => file.bytes && photoUri(file.bytes), [file.bytes]);
  const aspectRatio = photo.width / photo.height;
  return (
    <Stack gap="xs">
      {uri && (
        <Image
          aria-label={photo.caption || 'Photo of the site'}
          source={{ uri }}
          style={{ width: '100%', maxWidth: 420 * aspectRatio, aspectRatio, borderRadius: radius.m }}
        />
      )}
      {file.missing && of?.shared && (
        <Button icon={Download} label="Fetch photo" busy={file.busy} onPress={() => file.fetch(of)} />
      )}
      {file.busy && <ProgressBar label="Fetching the photo" fraction={file.progress} />}
      {file.missing && !of?.shared && <Banner text="This photo is not on this device." />}
      <Banner tone="danger" text={file.error} />
      {of && Boolean(photo.caption) && (
        <Text variant="small" ink="muted">
          {photo.caption}
        </Text>
      )}
    </Stack>
  );
}

export function PhotosField({
  value = [],
  onChange,
  error,
}: {
  value: Draft[] | undefined;
  onChange(photos: Draft[]): void;
  error?: string;
}) {
  const store = useStore();
  const action = useAction();
  const add = (from: 'camera' | 'library') =>
    action.run(async () => {
      const picked = await pickPhoto(from, LONGEST_SIDE);
      if (picked)
        onChange([...value, { id: await keepPhoto(store, picked.bytes), width: picked.width, height: picked.height }]);
    });
  const disabled = action.busy || value.length >= PHOTO_LIMIT;
  return (
    <Field label="Photos" error={action.error ?? error} hint="Their location and camera data are removed">
      {value.map((photo, index) => (
        <Card key={photo.id}>
          <Photo photo={photo} />
          <TextField
            label={`Caption ${index + 1}`}
            value={photo.caption}
            onChange={(caption) => onChange(value.map((each) => (each === photo ? { ...each, caption } : each)))}
            trailing={
              <IconButton
                label={`Remove photo ${index + 1}`}
                icon={X}
                onPress={() => onChange(value.filter((each) => each !== photo))}
              />
            }
          />
        </Card>
      ))}
      <Inline wrap>
        <Button icon={Camera} label="Take photo" disabled={disabled} onPress={() => add('camera')} />
        <Button icon={ImageIcon} label="Choose photo" disabled={disabled} onPress={() => add('library')} />
      </Inline>
    </Field>
  );
}
