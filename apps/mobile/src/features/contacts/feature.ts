import type { Feature } from '../../navigation/feature';
import { ContactDetail } from './ContactDetail';
import { ContactEditor } from './ContactEditor';
import { ContactList } from './ContactList';

declare module '../../navigation/feature' {
  interface Screens {
    contact: { id: string };
    editContact: { id?: string };
  }
}

export const contacts: Feature = {
  panes: { contacts: ContactList },
  screens: {
    contact: { path: 'contacts/:id', component: ContactDetail, pane: 'contacts' },
    editContact: { path: 'edit/contact/:id?', component: ContactEditor, pane: 'contacts' },
  },
};
