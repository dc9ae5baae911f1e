import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';

function score(roster, ...options) {
  const file = test.info().outputPath('roster.csv');
  writeFileSync(file, `name,age,sex,mdl,hrp,sdc,plk,run2mi\n${roster}`);
  return spawnSync(process.execPath, ['dist/ca-planner.js', 'score', file, ...options], { encoding: 'utf8' });
}

test('ca-planner score prints the roster with its points, or the row that it cannot read', () => {
  const scored = score('=Kel,20,F,330,60,1:20,3:40,22:00', '--test', 'aft', '--standard', 'combat');
  expect(scored.stdout).toMatch(/total,result\r\n"'=Kel",20,F,330,60,1:20,3:40,22:00,98,100,100,100,\d+,\d+,fail\r\n$/);
  expect(scored.status).toBe(0);
  expect(score('Kel,20,F,330,60,1:20,3:40,16.30')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Row 2, run2mi'),
  });
});
