import type { Printer } from '@ca/core/documents/print/printer';
import { Arimo_400Regular } from '@expo-google-fonts/arimo/400Regular';
import { Arimo_700Bold } from '@expo-google-fonts/arimo/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { readBundledFile } from '../../platform/bundled-file';
import { messageOf } from '../../state/action';

/** The names under which the preview finds the PDF's own fonts. */
export const PAGE_FONTS = { regular: 'Arimo_400Regular', bold: 'Arimo_700Bold' };

async function load(): Promise<Printer> {
  const [{ createPrinter }, regular, bold, arabic, arabicBold] = await Promise.all([
    import('@ca/core/documents/print/printer'),
    readBundledFile(Arimo_400Regular),
    readBundledFile(Arimo_700Bold),
    readBundledFile(IBMPlexSansArabic_400Regular),
    readBundledFile(IBMPlexSansArabic_700Bold),
    loadAsync({ Arimo_400Regular, Arimo_700Bold }),
  ]);
  return createPrinter({ regular, bold, arabic, arabicBold });
}

// It holds fonts and none of the user's text, so it can outlive a lock.
let loading: Promise<Printer> | undefined;

export function loadPrinter(): Promise<Printer> {
  loading ??= load().catch((error) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

export function usePrinter(): { printer?: Printer; error?: string } {
  const [state, setState] = useState({});
  useEffect(() => {
    loadPrinter().then(
      (printer) => setState({ printer }),
      (error) => setState({ error: messageOf(error) }),
    );
  }, []);
  return state;
}
