import * as v from 'valibot';
import { ZONE_LETTERS } from '../dates';
import { firstLine } from '../text';
import { declareRecord } from './declare';
import { id, line, maybe, prose, refsTo, required } from './fields';

export const mission = declareRecord({
  noun: 'Mission',
  shareable: true,
  schema: v.object({
    supportedUnit: required('Name the unit that you support'),
    /** The supported unit's mission and its commander's intent. */
    statement: prose(),
    intent: prose(),
    /** The Civil Affairs team's own name and mission. */
    team: line(),
    teamMission: prose(),
    zone: v.optional(v.picklist(ZONE_LETTERS), 'Z'),
    /** The polygon overlay that is the area of operations. */
    areaId: maybe(id),
  }),
  title: (m) => m.supportedUnit,
  summary: (m) => firstLine(m.statement),
  text: (m) => [m.statement, m.intent, m.team, m.teamMission],
  links: (m) => refsTo('overlay', m.areaId),
  sortKey: (m) => m.updatedAt,
  descending: true,
});

export const OBJECTIVE_LIMIT = 1000;

/** One of the supported unit's objectives. */
export const objective = declareRecord({
  noun: 'Objective',
  shareable: true,
  schema: v.object({
    missionId: id,
    text: required('Write the objective or remove it', OBJECTIVE_LIMIT),
    order: v.pipe(v.number(), v.integer(), v.minValue(0)),
  }),
  title: (o) => o.text,
  text: () => [],
  links: (o) => refsTo('mission', o.missionId),
  sortKey: (o) => String(o.order).padStart(6, '0'),
});
