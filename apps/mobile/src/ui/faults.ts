import { createContext, type RefObject, useContext, useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from './theme';

// How a refused save finds its field: fields with an error tell their scroller, and a form tells every scroller.

interface Fault {
  view: RefObject<View | null>;
  input?: RefObject<{ focus(): void } | null>;
}

export const FaultsContext = createContext<Set<Fault> | null>(null);

/** A form is made above its page, so no context could lead from one to the other. */
const scrollers = new Set<() => void>();

/** Scrolls to the first field that shows an error, and focuses it. */
export function revealFault(): void {
  for (const reveal of scrollers) reveal();
}

/** For a field. Returns the ref for its outermost view. */
export function useFault(faulty: boolean, input?: Fault['input']) {
  const faults = useContext(FaultsContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (!faulty) return;
    const fault = { view, input };
    faults?.add(fault);
    return () => void faults?.delete(fault);
  }, [faults, faulty, input]);
  return view;
}

const topOf = (fault: Fault, content: View) =>
  new Promise<Fault & { top: number }>((resolve) =>
    fault.view.current?.measureLayout(content, (_, top) => resolve({ ...fault, top })),
  );

/** For a scroller, which provides `faults` and attaches the two refs. */
export function useFaultScroller() {
  const [faults] = useState(() => new Set<Fault>());
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useEffect(() => {
    async function reveal() {
      const measured = await Promise.all([...faults].map((fault) => topOf(fault, content.current as View)));
      const [first] = measured.sort((a, b) => a.top - b.top);
      if (!first) return;
      (first.input ?? first.view).current?.focus();
      scroller.current?.scrollTo({ y: Math.max(0, first.top - space.l), animated: false });
    }
    scrollers.add(reveal);
    return () => void scrollers.delete(reveal);
  }, [faults]);
  return { faults, scroller, content };
}
