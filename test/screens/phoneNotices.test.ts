import { createPhoneNotices } from '@/services/phoneNotices';

/** Stands in for expo-notifications on a phone whose owner gives this answer. */
function phoneThat(allows) {
  const scheduled = new Map();
  let permission = { granted: false, canAskAgain: true };
  const library = {
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: async () => (permission = { granted: allows, canAskAgain: false }),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'token' })),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    scheduleNotificationAsync: async (request) => scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
    dismissAllNotificationsAsync: async () => {},
    unregisterForNotificationsAsync: async () => {},
  };
  const titles = () => [...scheduled.values()].map(({ content }) => content.title);
  return { ...createPhoneNotices(async () => library), library, titles };
}

const notice = (title) => ({ id: title, title, body: '', at: Date.now() + 3_600_000 });
const many = Array.from({ length: 100 }, (_, index) => notice(`Check ${index}`));

test("check notices leave room for timers under iOS's 64, and never replace them", async () => {
  const { push, alarms, titles } = phoneThat(true);
  expect(await push.register()).toBe('token');
  await alarms.set(notice('Timer'));
  await push.schedule(many);
  expect(titles()).toHaveLength(49);
  await push.schedule(many.slice(1, 2));
  expect(titles()).toEqual(['Timer', 'Check 1']);

  void push.schedule(many);
  await push.unregister();
  expect(titles()).toEqual([]);
});

test('with permission denied there is no token and no notice', async () => {
  const { push, alarms, titles } = phoneThat(false);
  expect(await push.register()).toBeNull();
  await Promise.all([push.schedule(many), alarms.set(notice('Timer'))]);
  expect(titles()).toEqual([]);
});

test('a build that gets no device token still schedules notices', async () => {
  const { push, library, titles } = phoneThat(true);
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('No push service is set up'));
  expect(await push.register()).toBeNull();
  await push.schedule([notice('Fridge')]);
  expect(titles()).toEqual(['Fridge']);
});
