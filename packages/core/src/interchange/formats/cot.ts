import { circle } from '@turf/circle';
import { zipSync } from 'fflate';
import { v5 as namedUuid } from 'uuid';
import { DAY } from '../../clock';
import { UserError } from '../../errors';
import type { Position } from '../../records/fields';
import type { Steps } from '../../steps';
import { checkGeometry, decimal, type Geometry, type Item, notesOf, orSkip, pointAt, samePlace } from '../item';
import { childOf, childrenOf, type Element, escapeXml, textOf, XML_HEAD } from './xml';

const MARKER = /^(a-|b-m-p|b-i-|b-r-f|b-d|u-d-p)/;
const CIRCLE = /^u-(d|r-b)-c-c$/;
const PATH = /^(u-d-f|u-d-r|b-m-r)$/;

function pathOf(type: string, detail: Element | undefined): Geometry {
  const coords = childrenOf(detail, 'link').flatMap(({ attributes: { point } }): Position[] => {
    const [lat, lon] = point?.split(',') ?? [];
    return point === undefined ? [] : [[decimal(lon), decimal(lat)]];
  });
  const closed = type === 'u-d-r' || (type === 'u-d-f' && coords.length > 3 && samePlace(coords[0], coords.at(-1)));
  return { shape: closed ? 'polygon' : 'line', coords, holes: [] };
}

function geometryOf(event: Element): Geometry {
  const type = event.attributes.type ?? '';
  if (PATH.test(type)) return pathOf(type, childOf(event, 'detail'));
  if (!MARKER.test(type) && !CIRCLE.test(type)) {
    throw new UserError(`Its type, “${type.slice(0, 40)}”, is not a marker, route or plain shape.`);
  }
  const { lat, lon } = childOf(event, 'point')?.attributes ?? {};
  const centre: Position = [decimal(lon), decimal(lat)];
  // TAK writes 0, 0 for a device with no fix.
  if (samePlace(centre, [0, 0])) throw new UserError('It has no position.');
  if (!CIRCLE.test(type)) return pointAt(centre);
  checkGeometry(pointAt(centre), false);
  const radius = decimal(childOf(event, 'detail', 'shape', 'ellipse')?.attributes.major);
  if (!(radius > 0)) throw new UserError('The circle has no radius.');
  const [ring] = circle(centre, radius, { units: 'meters' }).geometry.coordinates;
  return { shape: 'polygon', coords: ring as Position[], holes: [] };
}

function colourOf(detail: Element | undefined): string | undefined {
  const { value, argb } = (childOf(detail, 'strokecolor') ?? childOf(detail, 'color'))?.attributes ?? {};
  const number = decimal(value ?? argb);
  return Number.isInteger(number) ? `#${(number & 0xffffff).toString(16).padStart(6, '0')}` : undefined;
}

export function readEvent(event: Element, index: number): Item {
  const where = `Event ${index + 1}`;
  const detail = childOf(event, 'detail');
  const name = childOf(detail, 'contact')?.attributes.callsign?.trim() ?? '';
  const details = { notes: textOf(detail, 'remarks') };
  return orSkip(where, name, () => ({ where, name, details, geometry: geometryOf(event), colour: colourOf(detail) }));
}

/** ATAK hides what has gone stale. */
const LIFETIME = 3650 * DAY;
const UNKNOWN = 'hae="9999999.0" ce="9999999.0" le="9999999.0"';

function shapeXml({ shape, coords }: Geometry, colour = '#ffffff'): string {
  const argb = (alpha: string) => Number.parseInt(alpha + colour.slice(1), 16) | 0;
  const points = shape === 'polygon' ? [...coords, coords[0] as Position] : coords;
  const links = points.map(([lon, lat]) => `<link point="${lat},${lon}"/>`).join('');
  const fill = shape === 'polygon' ? `<fillColor value="${argb('40')}"/>` : '';
  return `${links}<strokeColor value="${argb('ff')}"/><strokeWeight value="3.0"/>${fill}`;
}

/** Every point is neutral: nothing that this app records is a friend or a foe. */
function eventXml(item: Item, geometry: Geometry, uid: string, times: string): string {
  const [lon, lat] = geometry.coords[0] as Position;
  const [kind, drawing] =
    geometry.shape === 'point'
      ? ['type="a-n-G" how="h-g-i-g-o"', '<usericon iconsetpath="COT_MAPPING_2525B/a-n/a-n-G"/>']
      : ['type="u-d-f" how="h-e"', shapeXml(geometry, item.colour)];
  return [
    `${XML_HEAD}<event version="2.0" uid="${uid}" ${kind} ${times}>`,
    `<point lat="${lat}" lon="${lon}" ${UNKNOWN}/><detail>${drawing}<contact callsign="${escapeXml(item.name)}"/>`,
    `<remarks>${escapeXml(notesOf(item))}</remarks><archive/></detail></event>\n`,
  ].join('');
}

const uidFrom = (text: string) => namedUuid(new TextEncoder().encode(text), namedUuid.URL);
const parameter = (name: string, value: string) => `<Parameter name="${name}" value="${escapeXml(value)}"/>`;

/** The most that a zip without the 64-bit extension can list, less the manifest. */
const EVENT_LIMIT = 65_534;

export function* writeDataPackage(items: readonly Item[], title: string, now: number): Steps<Uint8Array> {
  if (items.length > EVENT_LIMIT) throw new UserError('A data package holds at most 65,534 items. Use KML instead.');
  const encoder = new TextEncoder();
  const [time, stale] = [now, now + LIFETIME].map((at) => new Date(at).toISOString());
  const times = `time="${time}" start="${time}" stale="${stale}"`;
  const events: Record<string, Uint8Array> = {};
  let contents = '';
  for (const [index, item] of items.entries()) {
    if (!item.geometry) continue;
    const uid = uidFrom(item.uid ?? `${index} ${item.name} ${item.geometry.coords[0]}`);
    const path = `${uid}/${uid}.cot`;
    events[path] = encoder.encode(eventXml(item, item.geometry, uid, times));
    contents += `<Content ignore="false" zipEntry="${path}">${parameter('uid', uid)}</Content>\n`;
    yield index / items.length;
  }
  const about = `<Configuration>${parameter('uid', uidFrom(contents))}${parameter('name', title)}</Configuration>`;
  const manifest = `<MissionPackageManifest version="2">${about}<Contents>\n${contents}</Contents></MissionPackageManifest>`;
  // Deflating thousands of tiny files one by one takes seconds and saves little.
  return zipSync(
    { 'MANIFEST/manifest.xml': [encoder.encode(XML_HEAD + manifest), { level: 1 }], ...events },
    { level: 0 },
  );
}
