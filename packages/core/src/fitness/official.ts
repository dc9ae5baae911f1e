import acft from './assets/acft-2022.json';
import aft from './assets/aft-2025.json';
import type { TestName } from './events';
import type { Scale, ScoringTable } from './table';

export const OFFICIAL_TABLES: Record<TestName, ScoringTable> = {
  acft: {
    test: 'acft',
    version: 'ACFT, 23 March 2022',
    source: 'The US Army’s ACFT scoring scales of 23 March 2022.',
    scales: acft as Scale[],
  },
  aft: {
    test: 'aft',
    version: 'AFT, 15 May 2025',
    source:
      'The US Army’s AFT scoring scales of 1 May 2025, with the 82 cells changed on 15 May 2025 ' +
      '(women’s run, 47 and over) taken from a public transcription.',
    scales: aft as Scale[],
  },
};
