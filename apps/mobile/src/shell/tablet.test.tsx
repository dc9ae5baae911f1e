import '../../test/tablet';
import '../platform/runtime';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressBack, see, tap } from '../../test/phone';
import { ALL_PANES, complaintsOn, homeAt } from '../../test/unlocked';

test.each(ALL_PANES)('the %s pane mounts on a tablet', async (pane) => {
  expect(await complaintsOn([homeAt(pane)])).toEqual([]);
});

test('a record opens beside its list, and Back closes it', async () => {
  const routes = [homeAt('contacts'), { name: 'contact', params: { id: 'sample-orlu' } }];
  const complaints = await complaintsOn(routes, async () => {
    await see('Engagement history');
    expect(screen.getByLabelText('Search contacts')).toBeTruthy();
    if (Platform.OS === 'android') expect(pressBack()).toBe('handled');
    else await tap('Back');
    await see('Nothing open');
    expect(screen.queryByText('Engagement history')).toBeNull();
  });
  expect(complaints).toEqual([]);
});
