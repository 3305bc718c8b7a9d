import { expect, test } from 'vitest';
import { runSteps, summary } from './steps';

test('a failed step shows its output, stops no other step, and is named in the summary', async () => {
  const lines: string[] = [];
  const steps = { broken: 'echo the reason && exit 3', sound: 'echo chatter, 12 passed' };
  const results = await runSteps(steps, 1, (line) => lines.push(line));

  expect(lines.join('\n')).toContain('the reason');
  expect(lines.join('\n')).not.toContain('chatter');
  expect(summary(results, '1 s')).toMatch(
    /FAILED +broken.*ok +sound.*12 passed.*1 of 2 steps failed/s,
  );
});
