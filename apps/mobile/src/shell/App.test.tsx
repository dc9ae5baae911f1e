import '../platform/runtime';
import { KINDS, typeOf } from '@ca/core/records/catalog';
import { render, screen } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { databases } from 'expo-sqlite';
import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { becomes, pressBack, see, tap, type } from '../../test/phone';
import { App } from './App';
import { screens } from './screens';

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

  expect(ScreenCapture.window.secure).toBe(true);
  const [device, ...biometric] = [...Keychain.secrets.values(), ...SecureStore.secrets.values()];
  const accessible = Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
  expect(device.options).toMatchObject({ accessible });
  expect(biometric.map(({ options }) => options)).toMatchObject([
    Platform.OS === 'ios'
      ? { accessible, accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET }
      : { requireAuthentication: true },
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

  // Android makes a new window for the running app, as it does when the text size changes.
  first.unmount();
  ScreenCapture.window.secure = false;
  render(<App />);
  await type('PIN', '4821');
  expect(ScreenCapture.window.secure).toBe(true);
  if (Platform.OS === 'android') expect(pressBack()).toBe('left the app');
  await tap('Unlock');
  await see('Planned');

  if (Platform.OS === 'android') {
    await tap('New engagement');
    await type('Contacts', 'Half a na');
    expect(pressBack()).toBe('handled');
    await see(/draft/i);
  }

  await tap('Settings');
  await tap(/Wipe all data/);
  await type('PIN', '4821');
  await type('Type WIPE to confirm', 'WIPE');
  await tap('Wipe this device');
  await see('Start without an account');
  expect(Keychain.secrets.size + SecureStore.secrets.size).toBe(0);
  expect(databases.get('sealed.db').prepare('SELECT * FROM sealed').all()).toEqual([]);
});
