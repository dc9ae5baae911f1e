import type { Ref } from '@ca/core/records/fields';
import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';
import type { PaneName, ScreenName, Screens, TabName } from './feature';
import { HOME, tabOf } from './panes';

/** True inside the tabs, where opening a screen replaces whatever was open beside them. */
export const InTabsContext = createContext(false);

/** The name of the top screen, while any is open above the tabs. */
export const TopScreenContext = createContext<string | undefined>(undefined);

/** The id of the record that is open beside the tabs. Every row reads it, so it changes as seldom as it can. */
export const OpenBesideContext = createContext<string | undefined>(undefined);

type Target = {
  [Name in ScreenName]: object extends Screens[Name] ? [Name, Screens[Name]?] : [Name, Screens[Name]];
}[ScreenName];

export function useGo() {
  const container = useContext(NavigationContainerRefContext);
  const inTabs = useContext(InTabsContext);
  return useMemo(() => {
    function closeScreens() {
      if ((container?.getRootState()?.index ?? 0) > 0) container?.dispatch(StackActions.popToTop());
    }
    function open(name: string, params?: object) {
      if (inTabs) closeScreens();
      container?.dispatch(StackActions.push(name, params));
    }
    return {
      open,
      to: (...[name, params]: Target) => open(name, params),
      replace: (...[name, params]: Target) => container?.dispatch(StackActions.replace(name, params)),
      record: ({ kind, id }: Ref) => open(kind, { id }),
      back: () => container?.dispatch(StackActions.pop()),
      /** Closes every screen and shows a tab, on the segment that it was left on. */
      tab(tab: TabName) {
        closeScreens();
        container?.dispatch(CommonActions.navigate(tab, undefined, { merge: true }));
      },
      /** Closes every screen and shows a tab's segment. `params` reach the pane through `useRoute`. */
      pane(pane: PaneName, params?: object) {
        const tab = { screen: tabOf(pane), params: { ...params, pane } };
        container?.dispatch(CommonActions.navigate(HOME, tab, { pop: true }));
      },
    };
  }, [container, inTabs]);
}

/** Whether this record's screen is the one open beside its list. */
export function useIsOpen(id: string): boolean {
  const beside = useContext(OpenBesideContext);
  return useContext(InTabsContext) && beside === id;
}
