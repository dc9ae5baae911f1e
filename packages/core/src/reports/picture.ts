import { formatDate, plainDate } from '../dates';
import type { NewSection } from '../documents/actions';
import { boundaryText, findingText, placeName, sentences } from '../documents/annex/wording';
import { gistOf } from '../engagements/brief-document';
import { CATEGORIES, coverageOf, MATRIX, STALE_DAYS, VARIABLES } from '../frameworks/coverage';
import { supportFor } from '../mission/picture';
import { inLedgerOrder, trackRecord } from '../promises/ledger';
import { type Stored, summaryOf } from '../records/catalog';
import { RATINGS } from '../records/contact';
import { wasHeld } from '../records/engagement';
import { ASCOPE, cellName, PMESII } from '../records/finding';
import { conditionOf, conditionText } from '../sites/reading';
import { SITE_TYPES } from '../sites/templates';
import { count, joinPresent } from '../text';
import { each, listing, promiseLine, type Report, type Scope, tabled, taskLine } from './writing';

// The reports that describe the whole civil picture as it stands.

const PER_CELL = 5;
const KEY_CONTACTS = 40;
const MOST_SITES = 500;

const today = ({ store }: Scope) => formatDate(store.clock.now());

function missionSection(heading: string, { all }: Scope): NewSection {
  const [mission] = all('mission');
  if (!mission) return { heading, body: '' };
  const lines = [
    `Supported unit: ${mission.supportedUnit}`,
    mission.statement,
    mission.intent && `Commander’s intent: ${mission.intent}`,
    mission.teamMission,
  ];
  return { heading, body: joinPresent(lines, '\n\n'), sources: [mission] };
}

function objectivesSection(heading: string, { store, all }: Scope): NewSection {
  const objectives = store.linkedTo('objective', all('mission')[0]?.id ?? '');
  const describe = ({ id, text }: Stored<'objective'>) => {
    const { done, learned, open } = supportFor(store, id);
    return sentences(
      text,
      done.length + learned.length + open.length === 0
        ? 'Nothing supports this yet'
        : `${done.length} done, ${learned.length} learned, ${open.length} open`,
    );
  };
  return listing(heading, each(objectives, describe));
}

function gapsSection(heading: string, { store, all }: Scope): NewSection {
  const coverage = coverageOf(all('finding'), store.clock.now());
  const empty = VARIABLES.flatMap((pmesii) => {
    const missing = CATEGORIES.filter((ascope) => coverage({ pmesii, ascope }).count === 0).map((ascope) =>
      ASCOPE[ascope].toLowerCase(),
    );
    const unsorted = CATEGORIES.reduce(
      (left, ascope) => left - coverage({ pmesii, ascope }).count,
      coverage({ pmesii, ascope: null }).count,
    );
    const besides = unsorted > 0 ? `, apart from ${count(unsorted, 'finding')} with no category` : '';
    return missing.length > 0 ? `- ${PMESII[pmesii]}: nothing on ${missing.join(', ')}${besides}.` : [];
  });
  const stale = MATRIX.filter((cell) => coverage(cell).stale).map(cellName);
  return {
    heading,
    body: joinPresent([...empty, stale.length > 0 && `- Older than ${STALE_DAYS} days: ${stale.join('; ')}.`], '\n'),
  };
}

/** Every finding once, under its ASCOPE category where it has one. */
function findingsByCategory(number: (index: number) => string, findings: Stored<'finding'>[]): NewSection[] {
  const groups = [...CATEGORIES, null].map((ascope) => ({
    name: ascope ? ASCOPE[ascope] : 'Other',
    findings: findings.filter((finding) => finding.ascope === ascope),
  }));
  return groups
    .filter((group) => group.findings.length > 0)
    .map((group, index) => listing(`${number(index)} ${group.name}`, each(group.findings, findingText)));
}

export function crosswalk(scope: Scope): Report {
  const findings = scope.all('finding');
  const coverage = coverageOf(findings, scope.store.clock.now());
  const counts = VARIABLES.map((pmesii) => [
    PMESII[pmesii],
    ...CATEGORIES.map((ascope) => coverage({ pmesii, ascope })).map(({ count: n, stale }) =>
      n === 0 ? 'Gap' : `${n}${stale ? ', stale' : ''}`,
    ),
  ]);
  const rowsOf = (name: string, cell: Stored<'finding'>[]) => [
    ...cell
      .slice(0, PER_CELL)
      .map((finding) => [name, sentences(finding.text, finding.implication).slice(0, 1200), formatDate(finding.asOf)]),
    ...(cell.length > PER_CELL ? [[name, `${count(cell.length - PER_CELL, 'older finding')} not listed.`, '']] : []),
  ];
  const variables = [...VARIABLES, null].flatMap((pmesii) => {
    const inRow = findings.filter((finding) => finding.pmesii === pmesii);
    const cells = [...CATEGORIES, null].map((ascope) => ({
      name: ascope ? ASCOPE[ascope] : 'Other',
      cell: inRow.filter((finding) => finding.ascope === ascope),
    }));
    const rows = cells.flatMap(({ name, cell }) => rowsOf(name, cell));
    return rows.length === 0
      ? []
      : tabled(
          pmesii ? PMESII[pmesii] : 'No variable',
          [['Category', 'Finding', 'As of'], ...rows],
          cells.flatMap(({ cell }) => cell.slice(0, PER_CELL)),
        );
  });
  return {
    title: `PMESII-PT and ASCOPE crosswalk, ${today(scope)}`,
    sections: [tabled('Findings in each cell', [['Variable', ...Object.values(ASCOPE)], ...counts]), ...variables],
  };
}

/** The six paragraphs of FM 5-0, table C-1. The judgement in 3, 5 and 6 is the writer's own. */
export function runningEstimate(scope: Scope): Report {
  const { store, all } = scope;
  const findings = all('finding');
  const area = store.get('overlay', all('mission')[0]?.areaId ?? '');
  return {
    title: `Civil affairs running estimate, ${today(scope)}`,
    sections: [
      {
        heading: '1. Situation and considerations',
        body: area && !area.deleted ? boundaryText(area) : `Drawn from ${count(findings.length, 'finding')}.`,
        sources: area && [area],
      },
      ...findingsByCategory((index) => `1${'abcdefg'[index]}.`, findings),
      gapsSection('Information gaps', scope),
      missionSection('2. Mission', scope),
      listing(
        '3. Courses of action',
        each(
          all('task').filter(({ status, parentId }) => status !== 'done' && !parentId),
          taskLine,
        ),
      ),
      objectivesSection('4. Analysis', scope),
      { heading: '5. Comparison', body: 'To be written by the team.' },
      listing(
        '6. Recommendations and conclusions',
        each(
          findings.filter(({ implication }) => implication),
          ({ place, implication }) => joinPresent([place, implication], ': '),
        ),
      ),
    ],
  };
}

export function continuityBook(scope: Scope): Report {
  const { store, all } = scope;
  const now = store.clock.now();
  const known = all('contact').map((contact) => ({
    contact,
    held: store.linkedTo('engagement', contact.id).filter((meeting) => wasHeld(meeting, now)),
  }));
  const key = known.sort((a, b) => b.held.length - a.held.length).slice(0, KEY_CONTACTS);
  const profiles = key.map(({ contact, held }) => {
    const { name, otherNames, phones, email, languages, rating, notes } = contact;
    const pledges = store.linkedTo('promise', contact.id);
    const about = sentences(
      joinPresent([otherNames.length > 0 ? `${name} (${otherNames.join(', ')})` : name, summaryOf(contact)], ', '),
      joinPresent([rating && RATINGS[rating - 1], count(held.length, 'meeting')], ', '),
      trackRecord(pledges, 'theirs'),
      trackRecord(pledges, 'ours'),
      joinPresent([...phones, email], ', '),
      languages.length > 0 && `Speaks ${languages.join(', ')}`,
      notes.slice(0, 1200),
    );
    return joinPresent(
      [about, ...held.slice(0, 3).map((meeting) => `- ${formatDate(meeting.startAt)}: ${gistOf(meeting)}`)],
      '\n',
    );
  });
  const others = known.length - key.length;
  const pledges = inLedgerOrder(all('promise'), plainDate(now));
  const withStatus = (status: string) =>
    each(
      pledges.filter((promise) => promise.status === status),
      (promise) => promiseLine(store, promise),
    );
  const sites = all('site').slice(0, MOST_SITES);
  const lastVisits = sites.map(({ id }) => store.linkedTo('assessment', id)[0]);
  const siteRows = sites.map((site, index) => [
    placeName(site.name, site.position),
    SITE_TYPES[site.type],
    conditionText(conditionOf(store, site.id)),
    lastVisits[index] ? formatDate(lastVisits[index].visitedAt) : 'Never',
  ]);
  const unlisted = all('site').length - sites.length;
  return {
    title: `Continuity book, ${today(scope)}`,
    sections: [
      missionSection('1. Mission', scope),
      objectivesSection('2. Objectives', scope),
      {
        heading: '3. Key contacts',
        body: joinPresent([...profiles, others > 0 && `${count(others, 'more contact')} in the app.`], '\n\n'),
        sources: key.flatMap(({ contact, held }) => [contact, ...held.slice(0, 3)]),
      },
      listing('4. Open promises', withStatus('promised')),
      listing('5. Requests, not promised', withStatus('requested')),
      listing(
        '6. Open tasks',
        each(
          all('task').filter(({ status }) => status !== 'done'),
          taskLine,
        ),
      ),
      tabled(
        `7. Sites${unlisted > 0 ? ` (${unlisted} more in the app)` : ''}`,
        [['Site', 'Type', 'Condition', 'Last visit'], ...siteRows],
        [...sites, ...lastVisits.flatMap((visit) => visit ?? [])],
      ),
      ...findingsByCategory((index) => `8${'abcdefg'[index]}. Findings:`, all('finding')),
      gapsSection('9. Gaps', scope),
    ],
  };
}
