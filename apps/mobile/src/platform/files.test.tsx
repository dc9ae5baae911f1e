import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { eraseClearCopies, pickFiles, saveFile } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const container = Paths.document.parentDirectory;
container.create({ intermediates: true, idempotent: true });
const filesIn = (folder) => folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));
const clearCopies = () => filesIn(container).map(({ name }) => name);

function put(...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array([1, 2, 3, 4]));
  return file.uri;
}

// iOS always copies the file into an inbox. Expo copies it again on request, and on Android nothing else does.
getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
  const given = Platform.OS === 'ios' ? put(container, 'tmp/org.caplanner.app-Inbox', 'Contacts.csv') : 'content://1';
  const uri = copyToCacheDirectory ? put(Paths.cache, 'DocumentPicker', 'copy.csv') : given;
  return { assets: [{ name: 'Contacts.csv', uri }] };
});

test('a picked file is read in ranges without asking to write, and leaves no copy once released', async () => {
  const open = jest.spyOn(File.prototype, 'open');
  const [file] = await pickFiles();
  expect([...(await file.read())]).toEqual([1, 2, 3, 4]);
  expect([...(await file.read(2, 99))]).toEqual([3, 4]);
  expect([...(await file.read(9, 99))]).toEqual([]);
  expect(new Set(open.mock.calls.flat())).toEqual(new Set([FileMode.ReadOnly]));
  file.release();
  expect(clearCopies()).toEqual([]);
});

test('locking erases a pick that was never released, a photo and a shared file', async () => {
  await pickFiles();
  put(Paths.cache, 'ImagePicker', 'photo.jpg');
  await saveFile({ name: 'Annex K.txt', mime: 'text/plain', content: new Uint8Array([75]) });
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('K');
  expect(clearCopies()).toHaveLength(3);
  eraseClearCopies();
  expect(clearCopies()).toEqual([]);
});

test('an export that fails halfway leaves nothing', async () => {
  async function* content() {
    yield new Uint8Array(10);
    throw new Error('Cancelled');
  }
  await expect(saveFile({ name: 'All.zip', mime: 'application/zip', content: content() })).rejects.toThrow('Cancelled');
  expect(clearCopies()).toEqual([]);
});
