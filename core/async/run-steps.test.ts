import { runStepsInSlices } from './run-steps';

afterEach(() => jest.restoreAllMocks());

/** The order of two steps and of a timer that was set before them. */
async function listEvents(stepDurationMs: number) {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const events: string[] = [];
  function* runTwoSteps() {
    events.push('first step');
    nowMs += stepDurationMs;
    yield;
    return [...events, 'second step'];
  }
  setTimeout(() => events.push('timer'), 0);
  return runStepsInSlices(runTwoSteps());
}

test('other work runs after a long step', async () => {
  expect(await listEvents(50)).toEqual(['first step', 'timer', 'second step']);
});

test('short steps share one task', async () => {
  expect(await listEvents(1)).toEqual(['first step', 'second step']);
});
