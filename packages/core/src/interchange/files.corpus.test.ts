import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { distance } from '../geo/measure';
import { runAtOnce } from '../steps';
import { itemsOf, readSource } from './read';

const folder = join(process.env.CA_PLANNER_CORPUS ?? '', 'files');
const expectations = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));

function expectShapes(items, { points, lines, polygons, circles = 0, holes = 0, first }) {
  const shapes = items.flatMap((item) => item.geometry ?? []);
  const counts = ['point', 'line', 'polygon'].map((shape) => shapes.filter((each) => each.shape === shape).length);
  expect(counts).toEqual([points, lines, polygons + circles]);
  expect(shapes.flatMap((shape) => shape.holes)).toHaveLength(holes);
  const found = items.find((item) => item.geometry);
  if (first) expect([found.name || null, found.geometry.coords[0]]).toEqual([first.name, [first.lon, first.lat]]);
}

function expectEvent({ name, geometry, problem }, event) {
  expect(name).toBe(event.name);
  const at = [event.lon, event.lat];
  if (event.kind === 'other') expect(problem).toContain(event.type);
  else if (event.kind === 'circle')
    for (const edge of geometry.coords) expect(distance(at, edge)).toBeCloseTo(event.radiusM, 1);
  else expect([geometry.shape, geometry.coords[0]]).toEqual([event.kind, at]);
}

const cardOf = ({ name, details }) => ({
  name: name || null,
  org: details.organisation || null,
  title: details.role || null,
  phone: details.phone.split('\n')[0] || null,
  email: details.email || null,
});

test.each(Object.entries(expectations))('%s', async (file, expected) => {
  const source = await readSource(readFileSync(join(folder, file)));
  const items = runAtOnce(itemsOf(source));
  if (expected.cards) expect(items.map(cardOf)).toEqual(expected.cards);
  else if (expected.columns) {
    expect(items.filter((item) => !item.problem)).toHaveLength(expected.rows);
    expect(expected.hxlRowIndex === null ? source.table.headings : source.table.tags).toEqual(expected.columns);
    expect(source.table.rows[0].cells).toEqual(expected.firstRow);
  } else expectShapes(items, expected);
  for (const [index, event] of (expected.events ?? []).entries()) expectEvent(items[index], event);
});
