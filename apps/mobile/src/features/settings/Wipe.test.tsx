import '../../platform/runtime';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { databases } from 'expo-sqlite';
import { Linking } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { SLOW, see, tap, type } from '../../../test/phone';
import { saveFile } from '../../platform/files';
import { tileSource } from '../../platform/map-packs';
import * as preferences from '../../platform/preferences';
import { App } from '../../shell/App';

jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));

const MARKER = new TextEncoder().encode('MARKER');
const filesIn = (folder) => folder.list().flatMap((each) => (each instanceof Directory ? filesIn(each) : each));
const usersFiles = () => [Paths.document, Paths.cache].flatMap(filesIn).filter(({ size }) => size === MARKER.length);

test('a locked phone opens no link, and a wiped one keeps no key, row, preference, pack or shared copy', async () => {
  const kept = new Map();
  jest.spyOn(preferences, 'openPreferences').mockReturnValue(kept);
  const linkListeners = new Set();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
  const followLink = (url) => act(async () => [...linkListeners].map((listener) => listener({ url })));

  render(<App />);
  await tap('Start without an account');
  await type('New PIN', '4821');
  await type('Repeat PIN', '4821');
  await tap('Also unlock with fingerprint or face', 'switch');
  await tap('Continue');
  await tap('Settings');
  await tap('Lock now');
  await see('Locked');
  for (let time = 0; time < 3; time++) await followLink('caplanner://settings/wipe');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['Locked']);
  await tap('Use fingerprint or face');
  await see('Change PIN');

  for (const copy of ['whole', 'unfinished']) await tileSource.append(copy, MARKER, 0);
  await tileSource.finish('whole', 'Delta.pmtiles');
  await saveFile({ name: 'Annex K.pdf', mime: 'application/pdf', content: MARKER });
  for (const picker of ['DocumentPicker', 'ImagePicker', 'ImageManipulator']) {
    const copy = new File(Paths.cache, picker, 'copy');
    copy.create({ intermediates: true });
    copy.write(MARKER);
  }
  const rows = () => databases.get('sealed.db').prepare('SELECT * FROM sealed').all();
  const held = () => [Keychain.secrets.size + SecureStore.secrets.size, rows().length, kept.size, usersFiles().length];
  expect(held()).not.toContain(0);

  // The navigator starts to listen just after it is drawn.
  await waitFor(() => expect(linkListeners.size).toBeGreaterThan(0), SLOW);
  await followLink('caplanner://settings/wipe');
  await type('PIN', '4821');
  await type('Type WIPE to confirm', 'WIPE');
  await tap('Wipe this device');
  await see('Start without an account');
  expect(held()).toEqual([0, 0, 0, 0]);
});
