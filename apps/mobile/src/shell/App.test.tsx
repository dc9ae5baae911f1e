import '../platform/runtime';
import { KINDS, typeOf } from '@ca/core/records/catalog';
import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';
import { databases } from 'expo-sqlite';
import { AppState, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { App } from './App';
import { screens } from './screens';

const SLOW = { timeout: 120_000 };
const tap = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }, SLOW));
const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label, {}, SLOW), text);
const see = (text) => screen.findByText(text, {}, SLOW);

function becomes(state) {
  for (const [event, listener] of AppState.addEventListener.mock.calls)
    if (event === 'change') act(() => listener(state));
}

test('every kind of record that can be linked to has a screen', () => {
  expect(KINDS.filter((kind) => typeOf(kind).shareable && !screens[kind])).toEqual([]);
});

test('a phone onboards, logs a meeting, locks, unlocks by biometric and by PIN, and wipes', async () => {
  const first = render(<App />);
  await tap('Start without an account');
  await type('New PIN', '4821');
  await type('Repeat PIN', '4821');
  await tap('Also unlock with fingerprint or face', 'switch');
  await tap('Continue');
  await tap('New engagement');
  await type('Contacts', 'Nadia Orlu');
  await tap('Save');
  await see('Planned');

  const protect =
    Platform.OS === 'ios' ? ScreenCapture.enableAppSwitcherProtectionAsync : ScreenCapture.preventScreenCaptureAsync;
  expect(protect).toHaveBeenCalled();
  expect([...Keychain.secrets.values()].map(({ options }) => [options.accessible, options.accessControl])).toEqual([
    [Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY, undefined],
    [Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY, Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET],
  ]);

  // The app's own picker or share sheet backgrounds it briefly, which must not lock it.
  becomes('background');
  becomes('active');
  expect(screen.getByText('Planned')).toBeOnTheScreen();

  becomes('background');
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * 60_000);
  becomes('active');
  later.mockRestore();
  await see('Locked');
  expect(screen.queryAllByText('Nadia Orlu')).toEqual([]);
  await tap('Use fingerprint or face');
  await see('Planned');

  first.unmount();
  render(<App />);
  await type('PIN', '4821');
  await tap('Unlock');
  await see('Planned');

  await tap('Settings');
  await tap(/Wipe all data/);
  await type('PIN', '4821');
  await type('Type WIPE to confirm', 'WIPE');
  await tap('Wipe this device');
  await see('Start without an account');
  expect(Keychain.secrets.size).toBe(0);
  expect(databases.get('sealed.db').prepare('SELECT * FROM sealed').all()).toEqual([]);
});
