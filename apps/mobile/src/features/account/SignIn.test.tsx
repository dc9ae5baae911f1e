import '../../platform/runtime';
import { render, screen } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { see, tap, type } from '../../../test/phone';
import { App } from '../../shell/App';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

test('a phone has no server until one is entered, refuses plain HTTP, and takes the code from a link', async () => {
  fetch.mockRejectedValue(new Error('fetch failed'));
  render(<App />);
  await tap('Sign in for team sync');
  await type('New PIN', '4821');
  await type('Repeat PIN', '4821');
  await tap('Continue');
  await tap('Create account', 'tab');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('');
  await type('Name', 'Dana Reyes');
  await type('E-mail', 'dana@example.test');
  await type('Password', 'correct horse battery staple');

  await type('Server address', 'http://ca.example.test');
  await tap('Create account');
  await see(/plain http would expose/);
  expect(fetch).not.toHaveBeenCalled();

  await type('Server address', 'https://ca.example.test:4857/#code=0A1B2C3D');
  await tap('Create account');
  await see(/cannot be reached/);
  const [[url, request]] = fetch.mock.calls;
  expect(url).toBe('https://ca.example.test:4857/auth/sign-up');
  expect(JSON.parse(request.body)).toMatchObject({ name: 'Dana Reyes', code: '0A1B-2C3D' });

  await tap('Continue offline');
  await see('No engagements yet');
});
