import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, BackHandler, DeviceEventEmitter } from 'react-native';

export const SLOW = { timeout: 120_000 };

export const see = (text) => screen.findByText(text, {}, SLOW);
export const tap = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }, SLOW));
export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label, {}, SLOW), text);

export function becomes(state) {
  for (const [event, listener] of AppState.addEventListener.mock.calls)
    if (event === 'change') act(() => listener(state));
}

/** Android's Back, through React Native's own dispatch. */
export function pressBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  const left = exit.mock.calls.length > 0;
  exit.mockRestore();
  return left ? 'left the app' : 'handled';
}
