import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { becomes, tap } from '../../test/phone';
import { pickFiles } from '../platform/files';
import { Button } from './Button';
import { PromptsProvider, usePrompts } from './Prompts';
import { Sheet } from './Sheet';
import { ThemeContext, themes } from './theme';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function Packs() {
  const { ask, toast } = usePrompts();
  const [open, setOpen] = useState(true);
  const remove = async () =>
    (await ask({ title: 'Remove it?', text: 'It is large.', answers: { yes: 'Yes' } })) && toast({ text: 'Removed' });
  return (
    open && (
      <Sheet title="Packs" onClose={() => setOpen(false)}>
        <Button label="Remove" onPress={() => void remove()} />
        <Button label="Add" onPress={() => void pickFiles()} />
      </Sheet>
    )
  );
}

beforeEach(() => {
  render(
    <ThemeContext value={themes.day}>
      <PromptsProvider>
        <Packs />
      </PromptsProvider>
    </ThemeContext>,
  );
});

const ios = Platform.OS === 'ios';
const dialog = (name) => screen.getByLabelText(name);
const goBack = (name) => fireEvent(dialog(name), ios ? 'accessibilityEscape' : 'requestClose');

test('a question opens over a sheet, and Back closes one at a time', async () => {
  await tap('Remove');
  // iOS shows only one of two sibling Modals.
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(ios ? 0 : 2);
  goBack('Remove it?');
  expect(screen.getAllByRole('heading')).toHaveLength(1);
  goBack('Packs');
  expect(screen.queryAllByRole('heading')).toEqual([]);
});

test('a toast shows in the sheet that would hide it, and outlives the sheet', async () => {
  await tap('Remove');
  await tap('Yes');
  expect(await within(dialog('Packs')).findByText('Removed')).toBeOnTheScreen();
  expect(screen.getAllByText('Removed')).toHaveLength(1);
  await tap('Close');
  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

if (ios) {
  test('a sheet makes way for the system’s picker and for the app switcher’s cover', async () => {
    const title = screen.getByText('Packs');
    let cancel;
    getDocumentAsync.mockReturnValue(new Promise((resolve) => (cancel = resolve)));
    await tap('Add');
    expect(title).not.toBeVisible();
    await act(async () => cancel({ assets: null }));
    expect(title).toBeVisible();

    becomes('inactive');
    expect(title).not.toBeVisible();
    becomes('active');
    expect(title).toBeVisible();
  });
}
