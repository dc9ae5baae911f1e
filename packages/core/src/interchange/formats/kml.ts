import type { Position } from '../../records/fields';
import { VERTEX_LIMIT } from '../../records/overlay';
import type { Steps } from '../../steps';
import { closedRings, decimal, type Geometry, type Item, notesOf, skip } from '../item';
import { checkCount, LIMITS, type Tally, tally } from '../limits';
import { childOf, childrenOf, type Element, escapeXml, findAll, plainText, textOf, XML_HEAD } from './xml';

const NOT_SHAPES = new Map([
  ['networklink', 'It is a link to another file, and links are never followed.'],
  ['groundoverlay', 'It is a picture laid over the map, not a shape.'],
  ['screenoverlay', 'It is a picture on the screen, not a shape.'],
  ['photooverlay', 'It is a photo, not a shape.'],
]);

/** Stops just past the most that a closed shape may have, which is enough for it to be skipped. */
function coordinatesIn(element: Element | undefined, addPoints: Tally): Position[] {
  const text = textOf(element, 'coordinates');
  const tuples = text ? text.split(/(?<![\s,])\s+(?![\s,])/, VERTEX_LIMIT + 2) : [];
  addPoints(tuples.length);
  return tuples.map((tuple) => {
    const [lon, lat, , tooMany] = tuple.split(',', 4);
    // Four figures are decimal commas, which KML cannot tell from its own.
    return [tooMany ? Number.NaN : decimal(lon), decimal(lat)];
  });
}

function trackPoint({ text }: Element): Position {
  const [lon, lat] = text.trim().split(/[\s,]+/, 2);
  return [decimal(lon), decimal(lat)];
}

function geometryOf(element: Element, addPoints: Tally): Geometry {
  if (element.name === 'polygon') {
    const holes = childrenOf(element, 'innerboundaryis').flatMap((inner) => childrenOf(inner, 'linearring'));
    const coords = coordinatesIn(childOf(element, 'outerboundaryis', 'linearring'), addPoints);
    return { shape: 'polygon', coords, holes: holes.map((hole) => coordinatesIn(hole, addPoints)) };
  }
  const coords =
    element.name === 'track' ? childrenOf(element, 'coord').map(trackPoint) : coordinatesIn(element, addPoints);
  return { shape: element.name === 'point' ? 'point' : 'line', coords, holes: [] };
}

type Colours = Partial<Record<Geometry['shape'], string>>;

function coloursOf(style: Element | undefined): Colours {
  const colour = (part: string) => {
    const [, blue, green, red] = /^#?\w\w(\w\w)(\w\w)(\w\w)$/.exec(textOf(style, part, 'color')) ?? [];
    return red && `#${red}${green}${blue}`;
  };
  const line = colour('linestyle');
  return { point: colour('iconstyle'), line, polygon: line };
}

/** By the address that placemarks give. A style map has the colours of its normal style. */
function sharedColours(root: Element): Map<string, Colours | undefined> {
  const styles = findAll(root, ['style', 'stylemap']);
  const colours = new Map<string, Colours | undefined>(
    styles.map((style) => [`#${style.attributes.id}`, coloursOf(style)]),
  );
  for (const style of styles) {
    const normal = childrenOf(style, 'pair').find((pair) => textOf(pair, 'key') === 'normal');
    if (normal) colours.set(`#${style.attributes.id}`, colours.get(textOf(normal, 'styleurl')));
  }
  return colours;
}

export function* readKml(root: Element): Steps<Item[]> {
  const shared = sharedColours(root);
  const addPoints = tally('points', LIMITS.points);
  const features = findAll({ ...root, children: [root] }, ['placemark', ...NOT_SHAPES.keys()]);
  const items: Item[] = [];
  for (const [index, feature] of features.entries()) {
    const where = `Feature ${index + 1}`;
    const name = textOf(feature, 'name');
    const parts = findAll(feature, ['point', 'linestring', 'linearring', 'polygon', 'track']);
    checkCount(items.length + parts.length, 'shapes');
    const problem = NOT_SHAPES.get(feature.name) ?? (parts.length === 0 && 'It has no point, line or polygon.');
    if (problem) {
      items.push(skip(where, problem, name));
      continue;
    }
    const details = { notes: plainText(textOf(feature, 'description')) };
    const other = findAll(childOf(feature, 'extendeddata'), ['data', 'simpledata']).map((data): [string, string] => [
      data.attributes.name ?? 'Data',
      textOf(data, 'value') || textOf(data),
    ]);
    const style = childOf(feature, 'style');
    const colours = style ? coloursOf(style) : shared.get(textOf(feature, 'styleurl'));
    for (const part of parts) {
      const geometry = geometryOf(part, addPoints);
      items.push({ where, name, geometry, details, other, colour: colours?.[geometry.shape] });
    }
    yield index / features.length;
  }
  return items;
}

const coordinates = (points: Position[]) => `<coordinates>${points.join(' ')}</coordinates>`;

function geometryXml(geometry: Geometry): string {
  if (geometry.shape === 'point') return `<Point>${coordinates(geometry.coords)}</Point>`;
  if (geometry.shape === 'line')
    return `<LineString><tessellate>1</tessellate>${coordinates(geometry.coords)}</LineString>`;
  const rings = closedRings(geometry).map((ring, index) => {
    const boundary = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    return `<${boundary}><LinearRing>${coordinates(ring)}</LinearRing></${boundary}>`;
  });
  return `<Polygon>${rings.join('')}</Polygon>`;
}

function styleXml(colour: string): string {
  const bgr = colour.replace(/#(..)(..)(..)/, '$3$2$1');
  const line = `<LineStyle><color>ff${bgr}</color><width>3</width></LineStyle>`;
  return `<Style><IconStyle><color>ff${bgr}</color></IconStyle>${line}<PolyStyle><color>40${bgr}</color></PolyStyle></Style>`;
}

/** Viewers show a description as HTML, so text with a tag or an entity in it is escaped a second time. */
const asHtml = (text: string) =>
  /<|&#?\w+;/.test(text) ? `<div>${escapeXml(text).replaceAll('\n', '<br>')}</div>` : text;

function placemarkXml(item: Item): string {
  const notes = notesOf(item);
  const parts = [
    `<name>${escapeXml(item.name)}</name>`,
    notes && `<description>${escapeXml(asHtml(notes))}</description>`,
    item.colour && styleXml(item.colour),
    item.geometry && geometryXml(item.geometry),
  ];
  return `<Placemark>${parts.filter(Boolean).join('')}</Placemark>\n`;
}

export function* writeKml(items: readonly Item[], title: string): Steps<Uint8Array> {
  const folders = new Map<string, string>();
  for (const [index, item] of items.entries()) {
    const layer = item.layer ?? title;
    folders.set(layer, (folders.get(layer) ?? '') + placemarkXml(item));
    yield index / items.length;
  }
  const body = [...folders].map(([name, marks]) => `<Folder><name>${escapeXml(name)}</name>\n${marks}</Folder>\n`);
  const document = `<Document><name>${escapeXml(title)}</name>\n${body.join('')}</Document>`;
  return new TextEncoder().encode(`${XML_HEAD}<kml xmlns="http://www.opengis.net/kml/2.2">${document}</kml>\n`);
}
