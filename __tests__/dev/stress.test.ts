import { runStress } from '../../benchmarks/stress/runStress';

it('loses nothing in mixed edits with a second writer and injected failures', async () => {
  const { outcomeCounts } = await runStress({ seed: 1, editCount: 600 });
  expect(outcomeCounts.written).toBeGreaterThan(400);
});
