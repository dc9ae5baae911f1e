import type { Fetch } from '@ca/core/accounts/http';
import NetInfo from '@react-native-community/netinfo';
import { fetch as streamingFetch } from 'expo/fetch';
import { Platform } from 'react-native';

// By default NetInfo probes a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

/** Expo's, because React Native's own cannot stream a reply. A redirect is never the server's, so none is followed. */
export const transport: Fetch = (url, request) =>
  streamingFetch(url, { ...request, redirect: 'error', credentials: 'omit' }) as Promise<Response>;

export const watchConnected = (onChange: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));

export function deviceName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

/** The address that the app was loaded from. A phone has none: the user enters it. */
export const homeAddress: string | undefined = undefined;
