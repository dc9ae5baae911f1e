import { expect, test, vi } from 'vitest';
import { LocalAuthProvider } from './auth-provider';

test('the local provider signs in and out with no server, and tells its listeners', async () => {
  const auth = new LocalAuthProvider();
  const changes = vi.fn();
  auth.onChange(changes);
  const user = await auth.signIn('', { email: 'dana@example.test', password: 'any' });
  await auth.refresh();
  await auth.signOut();
  expect(user).toEqual({ uid: expect.any(String), email: 'dana@example.test' });
  expect(changes.mock.calls).toEqual([[user], [null]]);
});
