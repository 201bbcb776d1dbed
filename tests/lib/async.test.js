import { coalesceCalls, createSerialRunner } from "../../src/lib/async";

test("a serial runner continues after a failed job", async () => {
  const runSerially = createSerialRunner();

  const results = await Promise.allSettled([
    runSerially(() => Promise.reject(new Error("failed"))),
    runSerially(() => "done"),
  ]);

  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
});

test("calls made during a run share one further run", async () => {
  let runCount = 0;
  let laterCalls;
  const requestRun = coalesceCalls(async () => {
    runCount += 1;
    laterCalls ??= [requestRun(), requestRun()];
    return runCount;
  });

  await requestRun();

  expect(await Promise.all(laterCalls)).toEqual([2, 2]);
});
