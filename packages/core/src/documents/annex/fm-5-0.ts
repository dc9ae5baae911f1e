import { APPENDIXES, CIVIL, group, outlines, subject, type Template } from './template';

const UNTITLED = { untitled: true };

const pointers = APPENDIXES.map(({ key, title }, index) => ({
  key: `${key}Pointer`,
  title,
  hint: `Points to Appendix ${index + 1} once that is written.`,
  refersTo: key,
}));

/** FM 5-0 (November 2024, with Change 1), figure E-11. */
export const FM_5_0: Template = {
  subject: 'Civil Affairs Operations',
  attachmentsLabel: 'ATTACHMENTS',
  spellsOutOrder: true,
  front: outlines(group('references', ['maps', 'otherReferences', 'doctrine']), 'zone', 'taskOrganization'),
  body: outlines(
    group('situation', [
      'areaOfInterest',
      group('area', ['terrain', 'weather']),
      'enemy',
      group('friendly', ['twoUp', 'oneUp', 'adjacent']),
      group('partners', ['interagency', 'igo', 'ngo']),
      CIVIL,
      'assumptions',
    ]),
    'mission',
    group('execution', [group('scheme', pointers), 'tasks', group('coordinating', ['environment', 'stability'])]),
    group('sustainment', [
      'logistics',
      'personnel',
      group('health', [
        subject('facilities', UNTITLED),
        subject('challenges', UNTITLED),
        subject('hostMedical', UNTITLED),
        subject('capacity', UNTITLED),
      ]),
      'finance',
    ]),
    group('commandAndSignal', [
      group('command', ['commanderLocation', 'succession', 'commandPosts']),
      group('signal', [subject('nets', UNTITLED), subject('connectivity', UNTITLED)]),
    ]),
  ),
  appendixes: APPENDIXES,
};
