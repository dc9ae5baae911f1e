import { CATEGORIES, VARIABLES } from '@ca/core/frameworks/coverage';
import type { Cell } from '@ca/core/records/finding';

export const toParams = ({ pmesii, ascope }: Cell) => ({ ...(pmesii && { pmesii }), ...(ascope && { ascope }) });

/** An address can be mistyped, so an unknown axis counts as none. */
export const toCell = (params: { pmesii?: string | null; ascope?: string | null }): Cell => ({
  pmesii: VARIABLES.find((name) => name === params.pmesii) ?? null,
  ascope: CATEGORIES.find((name) => name === params.ascope) ?? null,
});
