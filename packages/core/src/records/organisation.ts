/** Decides where an organisation goes in Annex K: the first three under 1e, local ones under 1f(4). */
export const ORGANISATION_KINDS = {
  interagency: 'Interagency',
  igo: 'Intergovernmental',
  ngo: 'Nongovernmental',
  local: 'Local or host nation',
} as const;

export type OrganisationKind = keyof typeof ORGANISATION_KINDS;
