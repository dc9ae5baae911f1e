import * as common from './common-paragraphs';
import { group, outline, REQUIRED, type Template } from './template';

/** ATP 3-57.60 (2024, with Change 1), figure C-1. Its 2a to 2f are the ingredients of one mission statement. */
export const ATP_3_57_60: Template = {
  subject: 'Civil Affairs Operations [CAO]',
  attachmentsLabel: 'APPENDICES',
  spellsOutOrder: false,
  front: [
    group('references', 'References', 'Documents without which the annex cannot be understood.', [
      common.maps,
      common.otherReferences,
    ]),
    outline('zone', 'Time Zone Used Throughout the OPLAN/OPORD', common.ZONE_HINT),
  ],
  body: [
    group('situation', 'Situation', common.SITUATION_HINT, [
      common.areaOfInterest,
      group('area', 'Area of Operations', common.AREA_HINT, common.terrainAndWeather, REQUIRED),
      common.enemy,
      group(
        'friendly',
        'Friendly Forces',
        common.FRIENDLY_HINT,
        [
          outline('oneUp', 'Mission and Intent of Higher Headquarters', 'As its own order gives them.'),
          common.adjacent,
        ],
        REQUIRED,
      ),
      group('partners', 'Interagency, International, and Nongovernmental Organizations', common.ORGANISATIONS_HINT, [
        common.interagency,
        outline('igo', 'International Organizations', common.IGO_HINT),
        common.ngo,
      ]),
      common.civil,
      outline('taskOrganization', 'Attachments and Detachments', 'Elements joining or leaving, and when.'),
      outline('assumptions', 'Assumptions', `${common.ASSUMPTIONS_HINT} For a plan, not an order.`, { planOnly: true }),
    ]),
    common.mission,
    group('execution', 'Execution', common.EXECUTION_HINT, [
      outline('scheme', 'Scheme of Support', common.SCHEME_HINT, REQUIRED),
      common.tasks,
      group('coordinating', 'Coordinating Instructions', common.COORDINATING_HINT, [
        outline('ccir', 'Commander’s Critical Information Requirements', 'What the commander must know to decide.'),
        outline('eefi', 'Essential Elements of Friendly Information', 'What must not become known about your work.'),
        outline('roe', 'Rules of Engagement', 'Those that bear on civilians. At home, the rules for the use of force.'),
        outline('risk', 'Risk Reduction Control Measures', 'Precautions beyond the unit’s standing procedures.'),
        common.environment,
        outline('stability', 'Stability Operations', common.STABILITY_HINT),
      ]),
    ]),
    group(
      'sustainment',
      'Sustainment',
      common.SUSTAINMENT_HINT,
      [
        group('logistics', 'Logistics', common.LOGISTICS_HINT, [
          outline('maintenance', 'Maintenance', 'Who repairs the teams’ equipment, and where.'),
          outline('transportation', 'Transportation', 'How teams and relief goods move.'),
          outline('supply', 'Supply', 'What is drawn, bought locally or donated.'),
        ]),
        group('personnel', 'Personnel', common.PERSONNEL_HINT, [
          outline('countryTeam', 'The Country Team', 'Whom to deal with at the embassy.'),
          outline('specialStaff', 'Special Staff', 'Legal, medical, religious and other advisers.'),
          outline('nationals', 'Local/Foreign Nationals', 'Key local people, where they are and how to reach them.'),
          outline('reachback', 'Reachback Capability', 'Experts at home who can be consulted.'),
        ]),
        group('health', 'Health Service Support', common.HEALTH_HINT, [
          outline('facilities', 'Facilities', common.FACILITIES_HINT),
          outline('challenges', 'Challenges', common.CHALLENGES_HINT),
          outline('hostMedical', 'Capabilities', common.HOST_MEDICAL_HINT),
        ]),
      ],
      REQUIRED,
    ),
    group(
      'commandAndSignal',
      'Command and Signal',
      common.EXECUTION_HINT,
      [
        group('command', 'Command', common.COMMAND_HINT, [
          outline('commanderLocation', 'Location of Commander', common.LOCATION_HINT),
          common.succession,
          outline('liaison', 'Liaison Requirements', 'Who is placed with which partner.'),
        ]),
        group('control', 'Control', 'How the work is directed from day to day.', [
          common.commandPosts,
          outline('reports', 'Reports', 'Which reports are due, when and to whom.'),
        ]),
        group('signal', 'Signal', common.SIGNAL_HINT, [
          outline('nets', 'Monitoring', common.NETS_HINT),
          outline('reporting', 'Reporting', 'The means by which reports are sent.'),
          group('connectivity', 'Requirements', common.CONNECTIVITY_HINT, [
            outline('signalInstructions', 'Instructions', 'The signal instructions in effect.'),
            outline('contingencies', 'Contingencies', 'What to do when communications fail.'),
          ]),
        ]),
      ],
      REQUIRED,
    ),
  ],
  appendixes: common.appendixes,
};
