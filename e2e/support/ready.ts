/** Opens the test editor and fills it in for a man of 20, leaving it unsaved. */
export async function enterAcft(app, { date = '2026-06-12', deadlift = '320' } = {}) {
  await app.tap('New test');
  await app.choose('Male');
  await app.fill({
    Date: date,
    Age: '20',
    'Deadlift (lb)': deadlift,
    'Power throw (m)': '6.0',
    'Push-ups (reps)': '10',
    'Sprint-drag-carry minutes': '2',
    'Sprint-drag-carry seconds': '28',
    'Plank minutes': '3',
    'Plank seconds': '40',
    'Two-mile run minutes': '22',
  });
}
