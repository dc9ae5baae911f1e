import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import { useGo } from '../../navigation/go';
import { Button } from '../../ui/Button';
import { Prose } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Stack } from '../../ui/Layout';
import { PositionFact } from '../map';
import { PromisesSection } from '../promises';
import { Detail, LinkedSection, SyncBadge } from '../records';
import { AssessmentsSection } from '../sites';
import { ContactHeader } from './ContactHeader';

export function ContactDetail({ id }: { id: string }) {
  const go = useGo();
  const meet = (
    <Button
      kind="primary"
      icon={Plus}
      label="New engagement"
      name="New engagement with this contact"
      onPress={() => go.to('editEngagement', { contactId: id })}
    />
  );
  return (
    <Detail kind="contact" id={id} onEdit={() => go.to('editContact', { id })} footer={meet}>
      {(contact) => (
        <>
          <ContactHeader contact={contact} />
          <Stack gap="s">
            <Fact
              icon={Signature}
              text={contact.otherNames.length > 0 ? `Also written ${contact.otherNames.join(', ')}` : null}
            />
            <PositionFact record={contact} place={contact.place} />
            <Fact icon={Phone} text={contact.phones.join(', ')} />
            <Fact icon={Mail} text={contact.email} />
            <Fact icon={Languages} text={contact.languages.join(', ')} />
            <SyncBadge record={contact} />
          </Stack>
          <Prose title="Notes" text={contact.notes} />
          <PromisesSection contactId={id} />
          <LinkedSection title="Engagement history" kind="engagement" to={id} whenEmpty="No meetings logged yet." />
          <LinkedSection title="Sites" kind="site" to={id} />
          <AssessmentsSection to={id} />
        </>
      )}
    </Detail>
  );
}
