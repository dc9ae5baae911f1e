import { expect, test } from '../support/app';

test('lines of the notes become a request, a promise and a task in two taps each', async ({ app }) => {
  await app.tap('New engagement');
  await app.fill({
    Contacts: 'Nadia Orlu',
    'Discussion notes': '- Diesel for the clinic\n- Survey of the east pump\nCall the water board',
  });
  await app.tap('Use line: Diesel for the clinic');
  await app.expectAccessible();
  await app.tap('They asked us');
  await app.tap('Use line: Survey of the east pump');
  await app.tap('We promised');
  await app.field('Due').last().fill('2020-01-01');
  await app.tap('Use line: Call the water board');
  await app.tap('Follow-up task');
  await app.save();

  await app.tab('Promises');
  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Overdue', 'Requests, not promised']);
  await expect(app.row('Diesel for the clinic')).toContainText('Nadia Orlu · They asked us');
  await app.expectAccessible();
  await app.row('Survey of the east pump').click();
  await app.tap('Make it a task');
  await app.row('To do').click();
  await app.choose('Done');
  await app.tap('Mark kept');
  await app.tap('Back');
  await expect(app.find('radio', 'Kept')).toBeChecked();
  await app.expectAccessible();
  await app.row(/^Nadia Orlu$/).click();
  await expect(app.text('We kept 1 of 1 promise')).toBeVisible();
});

test('search finds a record by a typo, by another script, and just after it is saved', async ({ app }) => {
  await app.loadSample();
  await app.logEngagement({ Objectives: 'Ferry timetable', 'Discussion notes': 'The harbourmaster wants dredging' });
  await app.tap('Search');
  for (const [query, found] of [
    ['dredgin harbormaster', 'Ferry timetable'],
    ['берин', 'Chief engineer'],
    ['ines', 'Dr Inés Serrano'],
  ]) {
    await app.fill({ 'Search all records': query });
    await expect(app.row(found).first()).toBeVisible();
  }
  await app.expectAccessible();
  await app.fill({ 'Search all records': 'xylophone' });
  await expect(app.text('Nothing found')).toBeVisible();
});
