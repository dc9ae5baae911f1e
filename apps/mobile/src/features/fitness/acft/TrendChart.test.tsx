import { render, screen } from '@testing-library/react-native';
import { TrendChart } from './TrendChart';

test('the phone’s renderer draws each point with its total and date', () => {
  const points = [
    { date: '2025-06-12', points: 436 },
    { date: '2026-12-12', points: 440 },
  ];
  render(<TrendChart points={points} width={320} height={130} />);
  const drawn = JSON.stringify(screen.toJSON());
  for (const label of ['436', '440', 'Jun 2025', 'Dec 2026']) expect(drawn).toContain(`"${label}"`);
});
