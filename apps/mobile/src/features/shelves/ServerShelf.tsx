import type { ServerFile, Shelf } from '@ca/core/accounts/schemas';
import { listServerFiles } from '@ca/core/accounts/server-files';
import { formatSize } from '@ca/core/sizes';
import Download from 'lucide-react-native/icons/download';
import { Fragment, type ReactNode, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useAction } from '../../state/action';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useConnection, useSession } from '../account';

/** The files that the operator has put in one of the server's folders. The server is asked only on a tap. */
export function ServerShelf({ shelf, row }: { shelf: Shelf; row(file: ServerFile): ReactNode }) {
  const go = useGo();
  const connection = useConnection();
  const signedIn = Boolean(useSession()?.tokens);
  const { run, busy, error } = useAction();
  const [offered, setOffered] = useState<ServerFile[]>();
  const check = () => run(async () => setOffered(await listServerFiles(connection, shelf)));
  const signIn = { label: 'Sign in', name: `Sign in to download ${shelf}`, onPress: () => go.to('signIn') };
  return (
    <Section title="On your server">
      <Rows>
        {offered?.map((file) => (
          <Fragment key={file.name}>{row(file)}</Fragment>
        ))}
      </Rows>
      {offered?.length === 0 && (
        <Text ink="muted">{`None yet. The server’s operator puts them in its ${shelf} folder.`}</Text>
      )}
      <Banner tone="danger" text={error} />
      {signedIn ? (
        <Button label="Check the server" busy={busy} onPress={check} />
      ) : (
        <Banner text={`Your unit’s server may offer ${shelf}.`} action={signIn} />
      )}
    </Section>
  );
}

interface RowProps {
  file: ServerFile;
  title?: string;
  disabled: boolean;
  onPress(): void;
}

export function DownloadRow({ file, title = file.name, ...button }: RowProps) {
  const control = <IconButton label={`Download ${title}`} icon={Download} {...button} />;
  return <Row title={title} detail={formatSize(file.size)} control={control} />;
}
