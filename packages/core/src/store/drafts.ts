import * as v from 'valibot';
import { parts } from '../sync/parts';
import { declareTable } from './table';

const draft = v.object({
  /** As typed, so not necessarily valid. */
  values: v.record(v.string(), v.unknown()),
  /** The values and heads that the editor opened with, so a resumed edit changes only what the user changed. */
  opened: v.record(v.string(), v.unknown()),
  base: v.optional(parts),
  savedAt: v.number(),
  /** What to call it, and the screen that resumes it. */
  label: v.string(),
  screen: v.object({ name: v.string(), params: v.optional(v.record(v.string(), v.unknown())) }),
});

export type Draft = v.InferOutput<typeof draft>;

export const draftTable = declareTable('drafts', draft, 'carried');

/** A draft's key starts with its record, so that purging the record finds it. */
export const draftKey = (kind: string, id = 'new', detail = '') => `${kind}/${id}/${detail}`;
