import { TimeSlicer } from '@/lib/TimeSlicer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sets no timer while the slice lasts', async () => {
  await new TimeSlicer().yieldIfDue();

  expect(jest.getTimerCount()).toBe(0);
});

test('lets pending timers run once the slice is over', async () => {
  const slicer = new TimeSlicer();
  const events: string[] = [];
  jest.advanceTimersByTime(20);
  setTimeout(() => events.push('timer'), 0);

  const resumption = slicer.yieldIfDue().then(() => events.push('task'));
  await jest.runAllTimersAsync();
  await resumption;

  expect(events).toEqual(['timer', 'task']);
});
