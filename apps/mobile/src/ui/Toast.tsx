import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../platform/keyboard';
import { Banner } from './Banner';
import type { MainAction } from './List';
import { radius, space } from './theme';

export interface Toast {
  text: string;
  failed?: boolean;
  action?: MainAction;
}

/** Clears the tab bar and the main action above it. */
const CLEARANCE = 152;

const PlacesContext = createContext<(change: (places: string[]) => string[]) => void>(() => {});
const ShownContext = createContext<{ place: string; view: ReactNode } | null>(null);

/** Shows `toast` for a few seconds. A sheet would hide it, so it goes in the sheet that it was raised over. */
export function ToastHost({ toast, onDone, children }: PropsWithChildren<{ toast?: Toast; onDone(): void }>) {
  const [places, setPlaces] = useState<string[]>([]);
  const [raised, setRaised] = useState({ toast, over: places });
  if (raised.toast !== toast) setRaised({ toast, over: places });
  const place = raised.over.filter((id) => places.includes(id)).at(-1);

  const expire = useEffectEvent(onDone);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(expire, toast.failed || toast.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  const { bottom } = useSafeAreaInsets();
  const view = toast && <ToastView toast={toast} onDone={onDone} />;
  return (
    <PlacesContext value={setPlaces}>
      <ShownContext value={place ? { place, view } : null}>{children}</ShownContext>
      {view && !place && (
        <AboveKeyboard style={[styles.lane, styles.wholeHeight]}>
          <View style={[styles.raised, { marginBottom: bottom + CLEARANCE }]}>{view}</View>
        </AboveKeyboard>
      )}
    </PlacesContext>
  );
}

/** Where a sheet shows the toasts that are raised while it is on top. */
export function ToastPlace({ style }: { style: ViewStyle }) {
  const id = useId();
  const setPlaces = useContext(PlacesContext);
  useEffect(() => {
    setPlaces((places) => [...places, id]);
    return () => setPlaces((places) => places.filter((other) => other !== id));
  }, [id, setPlaces]);
  const shown = useContext(ShownContext);
  return shown?.place === id && <View style={[styles.lane, style]}>{shown.view}</View>;
}

function ToastView({ toast: { text, failed, action }, onDone }: { toast: Toast; onDone(): void }) {
  const act = () => {
    onDone();
    action?.onPress();
  };
  return (
    <View style={[styles.toast, !action && styles.untouchable]}>
      <Banner tone={failed ? 'danger' : 'accent'} text={text} action={action && { ...action, onPress: act }} />
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: space.l, right: space.l, pointerEvents: 'box-none' },
  wholeHeight: { top: 0, bottom: 0, justifyContent: 'flex-end' },
  raised: { pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.m,
    boxShadow: '0 4px 16px #00000040',
  },
  untouchable: { pointerEvents: 'none' },
});
