import { expect, test } from '../support/app';

test('a contact is saved, found by another spelling, and survives a reload', async ({ app }) => {
  await app.tab('Contacts');
  await app.tap('New contact');
  await app.tap('Save');
  await expect(app.text(/^Enter a name$/)).toBeVisible();
  await app.fill({ Name: 'Nadia Orlu', Role: 'District governor', Phones: '+999 555 0101, 555 0102' });
  await app.choose('4 Cooperative');
  await app.tap('Location, languages and notes');
  await app.fill({ 'Other spellings of the name': 'نادية أورلو', Languages: 'Arabic, French' });
  await app.expectAccessible();
  await app.tap('Save');
  await expect(app.row('Nadia Orlu')).toBeVisible();

  await app.reload();
  await app.fill({ 'Search contacts': 'اورلو' });
  await app.row('Nadia Orlu').click();
  await expect(app.find('img', 'Relationship 4 of 5')).toBeVisible();
  await expect(app.text('+999 555 0101, 555 0102')).toBeVisible();
  await app.expectAccessible();
});

test('a likely duplicate is pointed out while a contact is typed in', async ({ app }) => {
  await app.tab('Contacts');
  await app.tap('New contact');
  await app.fill({ Name: 'Mohammed Haddad' });
  await app.tap('Save');
  await app.tap('New contact');
  await app.fill({ Name: 'Dr Muhammad Hadad' });
  await expect(app.text('This may be someone already in the directory.')).toBeVisible();
  await expect(app.row('Mohammed Haddad')).toBeVisible();
});
