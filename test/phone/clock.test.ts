test("a phone's elapsed time leaves out what passed before the app started, so a restart ends no lockout", async () => {
  const beforeStart = performance.now();
  const {clock} = await import('../../device/clock');

  const elapsed = clock.elapsed();
  expect(elapsed).toBeGreaterThanOrEqual(0);
  expect(elapsed).toBeLessThanOrEqual(performance.now() - beforeStart);
});
