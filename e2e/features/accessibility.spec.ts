import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/app';
import { paneAddresses, registeredScreens, visit } from '../support/screens';
import { createTeam, LEAD, signIn } from '../support/team';

/** The sample records to open, by the first word of a screen's address. A screen with no parameters needs no entry. */
const IDS = {
  contact: 'sample-orlu',
  engagement: 'sample-fuel-talks',
  promise: 'sample-promise-1',
  site: 'sample-site-eastPump',
  assessment: 'sample-visit-eastPump-1',
  task: 'sample-task-pump',
  finding: 'sample-finding-1',
  mission: 'sample-mission',
  objective: 'sample-water',
  document: 'sample-annex',
  annex: 'sample-annex',
  overlay: 'sample-area',
  workout: 'sample-workout-0',
  'fitness-test': 'sample-test-3',
  'scoring-table': 'acft',
  deck: 'starter-aircraft',
  checklist: 'starter-jmpi',
  inspection: 'sample-inspection-0',
  validation: 'sample-validation-0',
};

/** Screens that their address alone does not open, or that have more than one face. */
const ADDRESSES = {
  cell: ['findings?pmesii=infrastructure&ascope=structures'],
  document: ['documents/sample-annex', 'documents/sample-annex?section=structures'],
  editDocument: ['edit/document'],
  editDeck: ['edit/deck'],
  editChecklist: ['edit/checklist?copyId=starter-jmpi'],
  editCard: ['edit/card/starter-aircraft'],
  draftWithAi: ['draft/sample-annex/structures'],
  passage: ['library/passage/primer.FM3-57_1-1'],
  showOnMap: ['on-map/site/sample-site-eastPump'],
  // The sample has none of these three. Their features' own tests make one and run axe on it.
  thread: ['threads/none'],
  quizResult: ['quizzes/none'],
  conflict: ['conflict?which=none'],
};

function addressesOf([name, path]) {
  if (ADDRESSES[name]) return ADDRESSES[name];
  const id = IDS[path.replace(/^edit\//, '').split(/s?\//)[0]];
  return [id ? path.replace(/:id\??/, id) : path];
}

const ALL = [...paneAddresses(), ...Object.entries(registeredScreens()).flatMap(addressesOf)];

test('every registered screen has an address to check', () => {
  expect(ALL.filter((address) => address.includes(':'))).toEqual([]);
});

async function seriousFaults(page, options) {
  const violations = await page.evaluate(
    async (only) => (await axe.run({ resultTypes: ['violations'], ...only })).violations,
    options,
  );
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.map(({ id, nodes }) => `${id} ${nodes[0].html}`);
}

const INK = { light: 'rgb(27, 31, 26)', dark: 'rgb(233, 236, 227)' };
const SHARES = 3;
const PHONE = { width: 390, height: 844 };
const LOOKS = [
  { name: 'phone by day', viewport: PHONE, colorScheme: 'light' },
  // Only colours differ by night.
  { name: 'phone by night', viewport: PHONE, colorScheme: 'dark', rules: { runOnly: ['color-contrast'] } },
  { name: 'laptop by night', viewport: { width: 1280, height: 800 }, colorScheme: 'dark' },
];

for (let share = 0; share < SHARES; share++) {
  test(`axe finds nothing serious on any screen, day or night (${share + 1} of ${SHARES})`, async ({
    newDevice,
    server,
  }) => {
    test.slow();
    await createTeam(server, [LEAD]);
    const app = await signIn(await newDevice(), server, LEAD);
    const { page } = app;
    await app.loadSample();
    // This leaves axe in the page, which saves loading it again for each screen.
    await new AxeBuilder({ page }).setLegacyMode().analyze();
    const title = page.getByRole('heading', { level: 1 }).first();
    const found = [];
    for (const address of ALL.filter((_, index) => index % SHARES === share)) {
      await test.step(address, async () => {
        await visit(app, address);
        for (const { name, viewport, colorScheme, rules } of LOOKS) {
          await page.setViewportSize(viewport);
          await page.emulateMedia({ colorScheme });
          await expect(title).toHaveCSS('color', INK[colorScheme]);
          await expect(page.getByRole('progressbar').and(page.locator(':not([aria-valuenow])'))).toHaveCount(0, {
            timeout: 60_000,
          });
          found.push(...(await seriousFaults(page, rules)).map((fault) => `${address}, ${name}: ${fault}`));
        }
        // Or the check would pass on a stale address, or on a record's "not here" page.
        expect(new URL(page.url()).pathname).toBe(`/${address.split('?')[0]}`);
        if (!address.endsWith('none'))
          await expect(app.text(/is not on this device|Not in the library/)).toHaveCount(0);
      });
    }
    expect(found).toEqual([]);
  });
}
