import { formatDate } from '../dates';
import { type DocumentModel, facts, heading, paragraph, table, title } from '../documents/model';
import type { Values } from '../records/catalog';
import { EVENTS, type EventName, eventsOf, formatRaw, highestTotal, SEXES, STANDARDS, TESTS } from './events';
import { nextStep, RESULTS, weakestEvent } from './scoring';

const right = (name: string) => ({ title: name, align: 'right' as const });

export function scoreSheet(test: Values<'fitnessTest'>): DocumentModel {
  const { score } = test;
  const weakest = score && weakestEvent(score);
  function row(event: EventName) {
    const raw = test.raw[event];
    const scored = score?.events[event];
    const show = (value: number | null = null) => (value === null ? '–' : formatRaw(event, value));
    const next = scored && raw !== null ? nextStep(event, raw, scored) : '';
    return [
      EVENTS[event].label,
      show(raw),
      String(scored?.points ?? '–'),
      show(scored?.minimum),
      show(scored?.maximum),
      next,
    ];
  }
  const columns = [
    { title: 'Event', width: 1.7 },
    ...['Result', 'Points', 'Minimum', 'Maximum'].map(right),
    { title: 'Next', width: 2.2 },
  ];
  const blocks = [
    title(`${TESTS[test.test]} score sheet`),
    facts({
      Date: formatDate(test.date),
      Age: score ? `${test.age} (band ${score.ageBand})` : String(test.age),
      'Sex category': SEXES[test.sex],
      Standard: test.test === 'aft' ? STANDARDS[test.standard] : null,
      'Scoring table': score?.tableVersion ?? 'None, so the results are not scored',
    }),
    table(columns, eventsOf(test.test, test.aerobic).map(row)),
    ...(score
      ? [
          facts({
            Total: `${score.total} of ${highestTotal(test.test)}`,
            Result: RESULTS[score.result],
            'Weakest event': weakest && EVENTS[weakest].label,
          }),
        ]
      : []),
    ...(test.notes ? [heading('Notes'), paragraph(test.notes)] : []),
    paragraph('A personal worksheet. It is not DA Form 705 and is not an official record.'),
  ];
  return { title: `${TESTS[test.test]} score sheet ${formatDate(test.date)}`, parts: [{ blocks }] };
}
