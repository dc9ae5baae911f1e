import type { ComponentType, PropsWithChildren } from 'react';

export type TabName = 'Engage' | 'Plan' | 'Map' | 'Ready' | 'Assistant';

/** A tab, or one segment of it. */
export type PaneName =
  | 'engagements'
  | 'contacts'
  | 'promises'
  | 'sites'
  | 'tasks'
  | 'frameworks'
  | 'documents'
  | 'map'
  | 'workouts'
  | 'acft'
  | 'airborne'
  | 'assistant';

/**
 * Each screen's parameters, added to by every feature. They appear in the address and so in the browser's history:
 * ids and choices only, never the user's text. A record's own screen is named after its kind and takes `{ id }`.
 */
// biome-ignore lint/suspicious/noEmptyInterface: filled by declaration merging
export interface Screens {}

export type ScreenName = keyof Screens;

export interface ScreenDefinition<Params = never> {
  /** Its address, such as `contacts/:id`. Other parameters go in the query. */
  path: string;
  /** Takes the parameters as props. */
  component: ComponentType<Params>;
  /** What lies under it when it is opened by its address. */
  pane: PaneName;
  /** On a laptop, it takes the list's place too instead of opening beside it. */
  fullWidth?: boolean;
}

/** What a feature adds to the shell. */
export interface Feature {
  screens?: { [Name in ScreenName]?: ScreenDefinition<Screens[Name]> };
  panes?: Partial<Record<PaneName, ComponentType>>;
  /** Wraps the unlocked app, for work that runs in the background. */
  Provider?: ComponentType<PropsWithChildren>;
  /** Shown in each tab's header, before Settings. */
  HeaderItem?: ComponentType;
  /** Shown under each tab's header, for something that needs the user's attention. */
  Notice?: ComponentType;
  /** Its section of Settings. */
  Settings?: ComponentType;
  /** Another way to begin, offered at onboarding. Its screen opens once the PIN is set. */
  start?: { label: string; screen: ScreenName };
}
