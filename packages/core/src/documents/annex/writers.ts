import { formatDate } from '../../dates';
import type { Kind, Stored } from '../../records/catalog';
import { ASCOPE, type Ascope, PMESII } from '../../records/finding';
import type { OrganisationKind } from '../../records/organisation';
import { TASK_LEVELS, TASK_STATUSES } from '../../records/task';
import { fold, joinPresent } from '../../text';
import { boundaryText, findingText, oneLine, personText, placeName, sentence, sentences } from './wording';

/** The records that a paragraph is written from. */
export interface Material {
  chosen<K extends Kind>(kind: K): Stored<K>[];
  /** A record that a chosen one links to. Reading it makes it a source too. */
  linked<K extends Kind>(kind: K, id: string | null): Stored<K> | undefined;
  /** The team's own name, for tasks that name no element. */
  team(): string;
}

export interface Writer {
  takes(record: Stored): boolean;
  /** Offered, but left unticked. */
  optional?(record: Stored): boolean;
  /** The paragraph's passages. */
  write(material: Material): string[];
}

export const FILLED_FROM = ['mission', 'objective', 'overlay', 'finding', 'contact', 'task'] as const;

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = fold(keyOf(item));
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}

const VARIABLES: (string | null)[] = [...Object.keys(PMESII), null];

const findings = ({ chosen }: Material) =>
  chosen('finding')
    .sort((a, b) => VARIABLES.indexOf(a.pmesii) - VARIABLES.indexOf(b.pmesii))
    .map(findingText);

/** Each finding has one home, so an organisation in 1e is not repeated in 1f(4). */
function homeOf({ ascope, pmesii, organisationKind }: Stored<'finding'>): string {
  if (organisationKind && (ascope ?? 'organizations') === 'organizations') {
    return organisationKind === 'local' ? 'organizations' : organisationKind;
  }
  return ascope ?? (pmesii === 'physical' ? 'terrain' : 'civil');
}

const findingsFor = (key: string): Writer => ({
  takes: (record) => record.kind === 'finding' && homeOf(record) === key,
  write: findings,
});

/** An organisation's findings, and then its people. */
function organisations(key: string, kind: OrganisationKind): Writer {
  return {
    takes: (record) =>
      findingsFor(key).takes(record) ||
      (record.kind === 'contact' && record.organisationKind === kind && record.organisation !== ''),
    // An annex travels far, and being named in it can endanger a local person.
    optional: (record) => record.kind === 'contact' && kind === 'local',
    write: (material) => [
      ...findings(material),
      ...groupBy(material.chosen('contact'), (contact) => contact.organisation).map((people) => {
        const names = people.map(({ name, role }) => joinPresent([name, role], ', ')).join('; ');
        return sentences(people[0].organisation, `${people.length > 1 ? 'Points' : 'Point'} of contact: ${names}`);
      }),
    ],
  };
}

const isContact = (record: Stored) => record.kind === 'contact';
const isMission = (record: Stored) => record.kind === 'mission';

const objectivesOf = (task: Stored<'task'>, { linked }: Material) =>
  task.objectiveIds.flatMap((id) => linked('objective', id) ?? []).map(({ text }) => oneLine(text).replace(/\.$/, ''));

function taskText(task: Stored<'task'>, material: Material): string {
  const engagement = material.linked('engagement', task.engagementId);
  const where = engagement && placeName(engagement.place, engagement.position);
  const purpose = objectivesOf(task, material).join('; ');
  return sentences(
    // A long line of notes is whole in the description, and cut short in the title.
    !task.description.startsWith(task.title.replace(/…$/, '')) && task.title,
    task.description,
    task.dueOn && `Complete no later than ${formatDate(task.dueOn)}`,
    // Where the task came up, which need not be where it is to be done.
    where && `Raised at ${where}`,
    purpose && `Purpose: ${purpose}`,
  );
}

const elementOf = (task: Stored<'task'>, material: Material) => task.unit || material.team();

const openTasks = {
  takes: (record: Stored) => record.kind === 'task',
  optional: (record: Stored) => record.kind === 'task' && record.status === 'done',
};

function matrix(material: Material): string[] {
  const rows = material
    .chosen('task')
    .sort((a, b) => (a.dueOn ?? '9').localeCompare(b.dueOn ?? '9'))
    .map((task) => [
      task.dueOn ? formatDate(task.dueOn) : 'Not set',
      elementOf(task, material),
      task.title,
      objectivesOf(task, material).join('; ') || '–',
      TASK_LEVELS[task.level],
      TASK_STATUSES[task.status],
    ]);
  const lines = [['Due', 'Element', 'Task', 'Objective', 'Priority', 'Status'], ...rows].map((cells) =>
    cells.map((cell) => oneLine(cell).replaceAll('|', '/')).join(' | '),
  );
  return [lines.join('\n')];
}

/** By the key of the paragraph that each writes. */
export const WRITERS: Record<string, Writer> = {
  area: {
    takes: (record) => record.kind === 'overlay' && record.shape === 'polygon',
    write: ({ chosen }) => chosen('overlay').map(boundaryText),
  },
  terrain: findingsFor('terrain'),
  oneUp: {
    takes: isMission,
    write: ({ chosen }) =>
      chosen('mission').map(({ supportedUnit, statement, intent }) =>
        sentences(supportedUnit, statement && `Mission: ${statement}`, intent && `Commander’s intent: ${intent}`),
      ),
  },
  interagency: organisations('interagency', 'interagency'),
  igo: organisations('igo', 'igo'),
  ngo: organisations('ngo', 'ngo'),
  civil: findingsFor('civil'),
  ...Object.fromEntries((Object.keys(ASCOPE) as Ascope[]).map((key) => [key, findingsFor(key)])),
  organizations: organisations('organizations', 'local'),
  people: {
    takes: (record) => findingsFor('people').takes(record) || isContact(record),
    optional: isContact,
    write: (material) => [...findings(material), ...material.chosen('contact').map(personText)],
  },
  mission: {
    takes: isMission,
    write: ({ chosen }) =>
      chosen('mission').map(({ teamMission, team, supportedUnit }) =>
        sentence(
          teamMission || `${team || 'The team'} conducts civil affairs operations in support of ${supportedUnit}`,
        ),
      ),
  },
  scheme: {
    takes: (record) => isMission(record) || record.kind === 'objective',
    write({ chosen }) {
      const support = chosen('mission').map(({ team, supportedUnit, intent }) =>
        sentences(`${team || 'The team'} supports ${supportedUnit}`, intent && `The commander’s intent: ${intent}`),
      );
      const objectives = chosen('objective').map(({ text }) => `\n- ${sentence(text)}`);
      const list = objectives.length > 0 && `Civil affairs operations serve these objectives:${objectives.join('')}`;
      return [joinPresent([...support, list], ' ')];
    },
  },
  tasks: {
    ...openTasks,
    write: (material) =>
      groupBy(material.chosen('task'), (task) => elementOf(task, material)).map((tasks) =>
        [sentence(elementOf(tasks[0], material)), ...tasks.map((task) => `- ${taskText(task, material)}`)].join('\n'),
      ),
  },
  nationals: {
    takes: isContact,
    optional: isContact,
    write: ({ chosen }) =>
      chosen('contact').map((person) =>
        sentences(personText(person), joinPresent([...person.phones, person.email], ', ')),
      ),
  },
  matrix: { ...openTasks, write: matrix },
};
