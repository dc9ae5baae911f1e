import { act, renderHook } from '@testing-library/react-native';
import { usePdfReader } from './pdf-reader';

/** Starts a reading, and returns it with what the web view was given. */
async function startReading(bytes) {
  const { result } = renderHook(usePdfReader);
  const pages = result.current.readPdf(bytes);
  let first;
  await act(async () => {
    first = pages.next();
  });
  return { first, webView: result.current.host.props };
}

test('the web view takes a large file in pieces, and hands back pages', async () => {
  const bytes = Uint8Array.from({ length: 2_500_000 }, (_, at) => at % 251);
  const { first, webView } = await startReading(bytes);
  expect(JSON.stringify(webView).length).toBeLessThan(500);

  let taken = Buffer.alloc(0);
  while (taken.length < webView.size)
    taken = Buffer.concat([taken, Buffer.from(await webView.readFrom(taken.length), 'base64')]);
  expect(taken.equals(bytes)).toBe(true);
  await webView.onPage({ page: 1, pages: 1, text: 'Civil Affairs' });
  expect((await first).value.text).toBe('Civil Affairs');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('%s ends the reading', async (event) => {
  const { first, webView } = await startReading(new Uint8Array(5));
  const refused = expect(first).rejects.toThrow('ran out of memory');
  await act(async () => webView.dom[event]());
  await refused;
});
