import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressBack } from '../../test/phone';
import { useBack } from './back';

test('Android’s Back goes to a step for as long as it is shown', () => {
  const goBack = jest.fn();
  const { unmount } = renderHook(() => useBack(goBack));
  pressBack();
  unmount();
  pressBack();
  expect(goBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
