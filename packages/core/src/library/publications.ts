import * as v from 'valibot';
import { declareTable } from '../store/table';
import type { Transaction } from '../store/transaction';

const publication = v.object({
  /** A digest of its text, so the same file is never held twice and a citation outlives removing and adding it. */
  id: v.string(),
  pub: v.string(),
  title: v.string(),
  year: v.optional(v.number()),
  fileName: v.string(),
  passages: v.number(),
  /** Pages of a PDF that hold no text: blank ones, and scans. */
  emptyPages: v.optional(v.number()),
});

export type Publication = v.InferOutput<typeof publication>;

/** Publications can be had again, so they are not records: they neither sync nor go into backups. */
export const publicationTable = declareTable('publications', publication, 'device');

export const publicationFile = (id: string) => `publication-${id}`;

export function removePublication(tx: Transaction, id: string): void {
  tx.remove(publicationTable, id);
  tx.removeFile(publicationFile(id));
}
