import { TEST_TIME } from '@tests/support/create-records';
import { createTestSession } from '@tests/support/create-test-session';
import { pauseTimer, resetTimer, scheduleTimerNotification, startTimer, stopCooking } from '../cook-mode-actions';

const DEFINITION = { id: 'timer-1', recipeId: 'recipe-1', stepIndex: 0, durationMs: 60_000 };

function getTimer(session) {
  return session.cookProgressStore.getState().value.timers[0];
}

async function createSessionWithTimer() {
  const session = await createTestSession();
  await startTimer(session, DEFINITION);
  return session;
}

it('moves the end time by the length of a pause', async () => {
  const session = await createSessionWithTimer();
  const { getTime } = session.dependencies.clock;

  getTime.mockReturnValue(TEST_TIME + 10_000);
  await pauseTimer(session, getTimer(session));
  getTime.mockReturnValue(TEST_TIME + 35_000);
  await startTimer(session, DEFINITION);

  expect(getTimer(session).endsAt).toBe(TEST_TIME + 85_000);
});

it.each([
  ['pauseTimer', (session) => pauseTimer(session, getTimer(session))],
  ['resetTimer', (session) => resetTimer(session, getTimer(session))],
  ['stopCooking', (session) => stopCooking(session, DEFINITION.recipeId)],
])('%s cancels the notification', async (_name, stopTimer) => {
  const session = await createSessionWithTimer();

  await stopTimer(session);

  expect(session.dependencies.notificationScheduler.cancel).toHaveBeenCalledWith(DEFINITION.id);
});

it('schedules nothing for a timer that was reset during the permission request', async () => {
  const session = await createSessionWithTimer();

  await Promise.all([
    scheduleTimerNotification(session, { id: DEFINITION.id, title: 'Title', body: 'Body' }),
    resetTimer(session, getTimer(session)),
  ]);

  expect(session.dependencies.notificationScheduler.schedule).not.toHaveBeenCalled();
});
