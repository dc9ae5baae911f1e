import type { Vault } from '@ca/core/vault/vault';
import { createContext, useContext } from 'react';

export const THEME_CHOICES = { system: 'System', day: 'Day', night: 'Night' } as const;
export type ThemeChoice = keyof typeof THEME_CHOICES;

/** What can be done to the app as a whole, locked or not. */
export interface Device {
  vault: Vault;
  lock(): Promise<void>;
  /** Erases everything and returns to onboarding. The caller checks the PIN. */
  wipe(): Promise<void>;
  themeChoice: ThemeChoice;
  chooseTheme(choice: ThemeChoice): void;
}

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = () => useContext(DeviceContext) as Device;
