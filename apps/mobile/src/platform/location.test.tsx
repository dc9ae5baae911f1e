import { LocationManager } from '@maplibre/maplibre-react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { currentFix } from './location';

const reading = (longitude, timestamp) => ({ coords: { longitude, latitude: 33, accuracy: 5 }, timestamp });

beforeEach(() => Location.getCurrentPositionAsync.mockRejectedValue(new Error('LocationServices.API is missing')));

if (Platform.OS === 'android') {
  test('a phone without Google Play services still gets a fresh fix', async () => {
    LocationManager.addListener.mockImplementation((hear) => {
      hear(reading(1, 0));
      hear(reading(44, Date.now()));
    });
    expect((await currentFix()).position).toEqual([44, 33]);
    expect(LocationManager.removeListener).toHaveBeenCalled();
    LocationManager.addListener.mockReset();
  });
}

test('with no fix, the user is told what to try', async () => {
  jest.useFakeTimers();
  const refused = expect(currentFix()).rejects.toThrow('No position fix');
  await jest.advanceTimersByTimeAsync(20_000);
  await refused;
  jest.useRealTimers();
});
