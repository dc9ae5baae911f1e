import * as common from './common-paragraphs';
import { group, outline, REQUIRED, type Template } from './template';

const UNTITLED = { untitled: true };

const pointers = common.appendixes.map(({ key, title }, index) =>
  outline(`${key}Pointer`, title, `Points to Appendix ${index + 1} once that is written.`, { refersTo: key }),
);

/** FM 5-0 (November 2024, with Change 1), figure E-11. */
export const FM_5_0: Template = {
  subject: 'Civil Affairs Operations',
  attachmentsLabel: 'ATTACHMENTS',
  spellsOutOrder: true,
  front: [
    group('references', 'References', 'Documents without which the annex cannot be understood.', [
      common.maps,
      common.otherReferences,
      outline('doctrine', 'Doctrinal References', 'The four usual publications print unless you list others.', {
        otherwise: 'FM 3-57, FM 5-0, FM 6-0, and JP 3-57.',
      }),
    ]),
    outline('zone', 'Time Zone Used Throughout the Operation Plan or Operation Order', common.ZONE_HINT),
    outline('taskOrganization', 'Task Organization', 'Your elements, whom each supports, and from when.'),
  ],
  body: [
    group('situation', 'Situation', common.SITUATION_HINT, [
      common.areaOfInterest,
      group('area', 'Assigned Area', common.AREA_HINT, common.terrainAndWeather, REQUIRED),
      common.enemy,
      group(
        'friendly',
        'Friendly Forces',
        common.FRIENDLY_HINT,
        [
          outline('twoUp', 'Higher Headquarters Two Levels Up', 'Its mission and its commander’s intent.'),
          outline('oneUp', 'Higher Headquarters One Level Up', 'Its mission, intent and concept of operations.'),
          common.adjacent,
        ],
        REQUIRED,
      ),
      group(
        'partners',
        'Interagency, Intergovernmental, and Nongovernmental Organizations',
        common.ORGANISATIONS_HINT,
        [common.interagency, outline('igo', 'Intergovernmental Organizations', common.IGO_HINT), common.ngo],
      ),
      common.civil,
      outline('assumptions', 'Assumptions', common.ASSUMPTIONS_HINT),
    ]),
    common.mission,
    group('execution', 'Execution', common.EXECUTION_HINT, [
      group('scheme', 'Scheme of Civil Affairs Operations', common.SCHEME_HINT, pointers, REQUIRED),
      common.tasks,
      group('coordinating', 'Coordinating Instructions', common.COORDINATING_HINT, [
        common.environment,
        outline('stability', 'Stability Tasks', common.STABILITY_HINT),
      ]),
    ]),
    group(
      'sustainment',
      'Sustainment',
      common.SUSTAINMENT_HINT,
      [
        outline('logistics', 'Logistics', common.LOGISTICS_HINT),
        outline('personnel', 'Personnel', common.PERSONNEL_HINT),
        group('health', 'Health Service Support', common.HEALTH_HINT, [
          outline('facilities', 'Civilian Medical Facilities', common.FACILITIES_HINT, UNTITLED),
          outline('challenges', 'Medical Challenges', common.CHALLENGES_HINT, UNTITLED),
          outline('hostMedical', 'Host-Nation Medical Support', common.HOST_MEDICAL_HINT, UNTITLED),
          outline('capacity', 'Capacity Building', 'Services to build up, such as animal health.', UNTITLED),
        ]),
        outline('finance', 'Financial Management', 'Funds, their limits and who may commit them.'),
      ],
      REQUIRED,
    ),
    group(
      'commandAndSignal',
      'Command and Signal',
      common.EXECUTION_HINT,
      [
        group('command', 'Command', common.COMMAND_HINT, [
          outline('commanderLocation', 'Location of the Commander and Key Leaders', common.LOCATION_HINT),
          common.succession,
          common.commandPosts,
        ]),
        group('signal', 'Signal', common.SIGNAL_HINT, [
          outline('nets', 'Networks to Monitor', common.NETS_HINT, UNTITLED),
          outline('connectivity', 'Connectivity', common.CONNECTIVITY_HINT, UNTITLED),
        ]),
      ],
      REQUIRED,
    ),
  ],
  appendixes: common.appendixes,
};
