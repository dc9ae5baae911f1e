import { APPENDIXES, CIVIL, group, outlines, subject, type Template } from './template';

/** ATP 3-57.60 (2024, with Change 1), figure C-1. Its 2a to 2f are the ingredients of one mission statement. */
export const ATP_3_57_60: Template = {
  subject: 'Civil Affairs Operations [CAO]',
  attachmentsLabel: 'APPENDICES',
  spellsOutOrder: false,
  front: outlines(
    group('references', ['maps', 'otherReferences']),
    subject('zone', { title: 'Time Zone Used Throughout the OPLAN/OPORD' }),
  ),
  body: outlines(
    group('situation', [
      'areaOfInterest',
      group('area', ['terrain', 'weather'], { title: 'Area of Operations' }),
      'enemy',
      group('friendly', [
        subject('oneUp', { title: 'Mission and Intent of Higher Headquarters', hint: 'As its own order gives them.' }),
        'adjacent',
      ]),
      group('partners', ['interagency', subject('igo', { title: 'International Organizations' }), 'ngo'], {
        title: 'Interagency, International, and Nongovernmental Organizations',
      }),
      CIVIL,
      subject('taskOrganization', {
        title: 'Attachments and Detachments',
        hint: 'Elements joining or leaving, and when.',
      }),
      subject('assumptions', {
        hint: 'What the plan takes to be true but has not confirmed. For a plan, not an order.',
        planOnly: true,
      }),
    ]),
    'mission',
    group('execution', [
      subject('scheme', { title: 'Scheme of Support' }),
      'tasks',
      group('coordinating', [
        'ccir',
        'eefi',
        'roe',
        'risk',
        'environment',
        subject('stability', { title: 'Stability Operations' }),
      ]),
    ]),
    group('sustainment', [
      group('logistics', ['maintenance', 'transportation', 'supply']),
      group('personnel', ['countryTeam', 'specialStaff', 'nationals', 'reachback']),
      group('health', [
        subject('facilities', { title: 'Facilities' }),
        subject('challenges', { title: 'Challenges' }),
        subject('hostMedical', { title: 'Capabilities' }),
      ]),
    ]),
    group('commandAndSignal', [
      group('command', [subject('commanderLocation', { title: 'Location of Commander' }), 'succession', 'liaison']),
      group('control', ['commandPosts', 'reports']),
      group('signal', [
        subject('nets', { title: 'Monitoring' }),
        'reporting',
        group('connectivity', ['signalInstructions', 'contingencies'], { title: 'Requirements' }),
      ]),
    ]),
  ),
  appendixes: APPENDIXES,
};
