import { PLACES } from '../../packages/core/src/sample/island.ts';
import { archive, feature } from './archive.mjs';

const BOUNDS = [63.6, -8.9, 64.4, -8.1];
const METRE = 1 / 111_000;
const at = (key) => PLACES[key].position;

/** Thousandths of a degree east of 63°E and south of 8°S, as "east,south east,south …". */
const path = (text) =>
  text.split(' ').map((pair) => {
    const [east, south] = pair.split(',').map(Number);
    return [63 + east / 1000, -8 - south / 1000];
  });

let seed = 7;
function random() {
  seed = (seed * 16_807) % 2_147_483_647;
  return seed / 2_147_483_647;
}

/** Splits each stretch at a point pushed to one side, which makes a drawn line look surveyed. */
function wander(line, roughness, rounds = 4) {
  if (rounds === 0) return line;
  const split = line.slice(1).flatMap(([x1, y1], index) => {
    const [x0, y0] = line[index];
    const push = (random() - 0.5) * roughness;
    return [
      [(x0 + x1) / 2 - (y1 - y0) * push, (y0 + y1) / 2 + (x1 - x0) * push],
      [x1, y1],
    ];
  });
  return wander([line[0], ...split], roughness * 0.8, rounds - 1);
}

function area(text, properties) {
  const ring = path(text);
  return feature('Polygon', [wander([...ring, ring[0]], 0.35)], properties);
}

const road = (name, kind, ...stops) => feature('LineString', wander(stops.flat(), 0.16), { name, kind });

/** Streets on a turned grid, with houses along them that thin out towards the edge of town. */
function town([lon, lat], reach, turn, names) {
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const place = (x, y) => [lon + (x * cos - y * sin) * 120 * METRE, lat + (x * sin + y * cos) * 120 * METRE];
  const box = (x, y, w, h) => [[place(x, y), place(x + w, y), place(x + w, y + h), place(x, y + h), place(x, y)]];
  const streets = [];
  const houses = [];
  for (let i = 1 - reach; i < reach; i++) {
    const half = Math.round(Math.sqrt(reach ** 2 - i ** 2));
    const street = (ends, suffix) =>
      feature('LineString', ends, { kind: 'minor_road', name: `${names[i + reach - 1]} ${suffix}` });
    streets.push(
      street([place(-half, i), place(half, i)], 'Street'),
      street([place(i, -half), place(i, half)], 'Lane'),
    );
    for (let x = -half; x < half; x++) {
      for (const along of [0.12, 0.4, 0.68]) {
        for (const side of [0.1, -0.28]) {
          if (random() < (0.7 * Math.hypot(x, i)) / reach) continue;
          houses.push(
            feature('Polygon', box(x + along, i + side, 0.12 + random() * 0.1, 0.12 + random() * 0.06), {
              min_zoom: 14,
            }),
          );
        }
      }
    }
  }
  const edge = Array.from({ length: 13 }, (_, i) =>
    place(...[Math.cos, Math.sin].map((f) => f(((i % 12) * Math.PI) / 6) * (reach + 0.4))),
  );
  return { streets, houses, extent: feature('Polygon', [wander(edge, 0.3, 2)], { kind: 'residential' }) };
}

export function islandPack() {
  const names =
    'Anchor Breadfruit Copra Dhow Fig Ginger Heron Indigo Jasmine Kapok Lantern Mango Netmaker Oar Palm'.split(' ');
  const towns = [
    town([63.9648, -8.4985], 8, 0.3, names),
    town(at('kessa'), 4, -0.4, names.slice(6)),
    town([63.9865, -8.521], 2, 0.1, names.slice(11)),
  ];
  const [west, south, east, north] = BOUNDS;
  const coast = area(
    '954.6,502 953,496 948,490 951,478 962,467 972,455 992,451 1010,444 1032,449 1046,462 1066,468 1082,484 1086,503 ' +
      '1073,516 1066,532 1045,538 1026,548 1004,543 990,538 978,540 968,528 957,520 950,511 954,507',
  );
  const sea = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const river = (name, course) => feature('LineString', wander(path(course), 0.5), { kind: 'river', name });
  const label = (name, position, kind, min_zoom) => feature('Point', position, { name, kind, min_zoom });
  const { portSelin, kessa, riverFlats, ...landmarks } = PLACES;
  return archive({
    bounds: BOUNDS,
    maxZoom: 14,
    attribution: 'Varna Island is fictional',
    layers: {
      earth: [coast],
      water: [
        feature('Polygon', [sea, coast.geometry.coordinates[0]], { kind: 'ocean' }),
        area('1008,486 1012,484 1014,488 1011,491 1007,490', { kind: 'lake' }),
        river('Orla River', '1009,489 1001,493 994,499 992,505 993,513 992,522 989,530 987,540'),
        river('Kessa Stream', '1030,482 1038,494 1052,503 1055,518 1058,536'),
      ],
      landuse: [
        area('1000,470 1014,456 1034,460 1050,474 1060,490 1040,494 1022,492 1004,482', { kind: 'forest' }),
        area('1004,522 1020,518 1036,526 1026,540 1008,536', { kind: 'forest' }),
        area('974,508 988,508 989,516 980,524 968,518', { kind: 'farmland' }),
        area('1022,500 1038,500 1040,518 1024,514', { kind: 'farmland' }),
        ...towns.map(({ extent }) => extent),
      ],
      roads: [
        road('Island Highway', 'highway', [
          at('harbour'),
          at('market'),
          at('clinic'),
          at('bridge'),
          at('eastPump'),
          at('kessa'),
        ]),
        road(
          'Airstrip Road',
          'major_road',
          [at('market'), at('districtOffice'), at('sportsHall')],
          path('972,480 985,467'),
        ),
        road('North Coast Road', 'major_road', path('985,467 1000,459 1028,456 1058,474 1072,496'), [
          at('school'),
          at('kessa'),
        ]),
        road('Flats Road', 'minor_road', path('982,504 984,513'), [at('riverFlats')]),
        road('Mast Track', 'path', [at('eastPump')], path('1020,496 1025,485'), [at('radioMast')]),
        feature('LineString', path('979,468 991,463'), { kind: 'aeroway' }),
        ...towns.flatMap(({ streets }) => streets),
      ],
      buildings: towns.flatMap(({ houses }) => houses),
      places: [
        label('Varna Island (fictional)', [64.02, -8.46], 'country', 6),
        ...[portSelin, kessa, riverFlats].map(({ name, position }) => label(name, position, 'locality', 9)),
      ],
      pois: Object.values(landmarks).map(({ name, position }) => label(name, position, 'landmark', 13)),
    },
  });
}
