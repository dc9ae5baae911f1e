import { execFileSync } from 'node:child_process';
import { expect, test } from '../support/app';
import { enterAcft } from '../support/ready';

test('a planned workout is logged in one tap and becomes a best', async ({ app }) => {
  await app.tab('Ready');
  await app.tap('New workout');
  await app.fill({ Date: '2099-01-02', 'Exercise 1': 'Squat', Sets: '3', Reps: '5', Load: '2x5' });
  await app.tap('Save');
  await expect(app.text('Use digits only')).toBeVisible();
  await app.fill({ Load: '225' });
  await app.expectAccessible();
  await app.tap('Save');
  await app.tap('Log the plan for 2 Jan 2099');
  await app.tap('Personal bests');
  await expect(app.row('Heaviest')).toContainText('225 lb × 5');

  await app.tap('Back');
  await app.tap('New workout');
  await app.tap('Squat, as last time');
  await expect(app.field('Load')).toHaveValue('225');
  await app.tap('Add exercise');
  await app.tap('Save');
  await expect(app.text('Not saved. Exercise 2: Name the exercise')).toBeVisible();
});

test('a test saved with no table is scored when one is imported, and prints as a score sheet', async ({ app }) => {
  await app.tap('Settings');
  await app.row('ACFT scoring table').click();
  const exported = await app.download('Export CSV');
  await app.expectAccessible();
  await app.tap('Remove table');
  await app.tap('Remove');
  await app.tap('Back');
  await app.tap('Back');
  await app.tab('Ready', 'ACFT');
  await expect(app.text('Load a scoring table')).toBeVisible();
  await enterAcft(app);
  await app.tap('Save');
  await expect(app.row('12 Jun 2026')).toContainText('Not scored');
  await app.tap('Open the scoring table');
  await app.upload('Import a table', exported);
  await expect(app.text('1 waiting test scored')).toBeVisible();
  await app.tap('Back');
  await expect(app.row('12 Jun 2026')).toContainText('436 of 600');
  await app.row('12 Jun 2026').click();
  await app.tap('Score sheet');
  const sheet = execFileSync('pdftotext', ['-layout', await app.download('Export PDF'), '-'], { encoding: 'utf8' });
  expect(sheet).toMatch(/Deadlift +320 lb +96[\s\S]*436 of 600/);
});

test('a pasted deck is studied and quizzed, and a validation is logged', async ({ app }) => {
  await app.tab('Ready', 'Airborne');
  await app.tap('Import a deck');
  await app.fill({ 'Or paste Quizlet’s export': 'Sky\tBlue' });
  await app.tap('Read the pasted text');
  await app.tap('Import 1 card');
  await app.tap('Quiz');
  await app.tap('Show answer');
  await app.tap('I missed it');
  await expect(app.text('0 of 1 correct')).toBeVisible();
  await app.tap('Review missed cards');
  await app.tap('Show answer');
  await app.expectAccessible();
  await app.tap('Good, next in 10 minutes');
  await app.tap('Done');
  await app.tap('Back');
  await app.choose('Validations');
  await app.tap('Log attempt');
  await app.fill({ 'What was validated': 'JMPI', Date: '2020-01-01', 'Days until a go expires': '30' });
  await app.choose('Go');
  await app.tap('Save');
  await expect(app.row('JMPI')).toContainText('Expired');
  await app.expectAccessible();
});

test('an AFT names the event that it cannot read, and charts one event over two tests', async ({ app }) => {
  await app.tab('Ready', 'ACFT');
  await app.tap('New test');
  await app.choose('AFT');
  await app.choose('Male');
  await app.fill({ Date: '2026-06-12', Age: '20', 'Deadlift (lb)': '150', 'Two-mile run minutes': '61' });
  await app.tap('Save');
  await expect(app.text('Not saved. Check the result under Two-mile run.')).toBeVisible();
  await expect(app.text('Use a time from 0:01 to 60:00')).toBeVisible();
  await app.fill({ 'Two-mile run minutes': '16' });
  await app.save();

  await app.tap('New test');
  await app.fill({ Date: '2026-12-12', Age: '20', 'Deadlift (lb)': '340' });
  await app.save();
  await app.tap('Trend: Total');
  await app.tap('Deadlift');
  await expect(app.find('img', 'Deadlift trend chart, 2 points: 60 on 12 Jun 2026, 100 on 12 Dec 2026')).toBeVisible();
});

test('a quiz goes on after a lock, with the answer that was already given', async ({ app }) => {
  await app.tab('Ready', 'Airborne');
  await app.row('Civil Affairs terms').click();
  await app.tap('Quiz');
  const answers = app.find('group', 'Answers');
  await answers.getByRole('button').first().click();
  await app.tap('Next');
  await expect(app.find('heading', 'Question 2 of 10')).toBeVisible();
  await answers.getByRole('button').first().click();
  await expect(app.button('Next')).toBeEnabled();
  const shown = await answers.textContent();

  await app.reload();
  await expect(app.find('heading', 'Question 2 of 10')).toBeVisible();
  await expect(answers).toHaveText(shown);
  await app.expectAccessible();
  await app.tap('Start a new quiz');
  await expect(app.find('heading', 'Question 1 of 10')).toBeVisible();
});
