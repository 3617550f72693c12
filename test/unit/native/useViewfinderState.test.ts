import { act, renderHook } from '@testing-library/react-native';

import { useViewfinderState } from '@/native/camera/useViewfinderState';

type FindDevice = () => Promise<{ hasTorch: boolean } | undefined>;

async function renderState(findDevice: FindDevice = async () => ({ hasTorch: true })) {
  const onStatusChange = jest.fn();
  const { result, rerender } = renderHook(
    (isActive: boolean) => useViewfinderState({ findDevice, isActive, onStatusChange }),
    { initialProps: true },
  );
  await act(async () => {});

  return {
    result,
    setIsActive: rerender,
    emitEvent: (name: 'onStarted' | 'onStopped' | 'onError') => act(() => result.current[name]()),
    getStatus: () => onStatusChange.mock.lastCall?.[0],
  };
}

test('is starting while the devices load', async () => {
  const { getStatus } = await renderState(() => new Promise(() => {}));

  expect(getStatus()).toEqual({ state: 'starting' });
});

test('reports no camera when the lookup finds none', async () => {
  const { getStatus } = await renderState(async () => undefined);

  expect(getStatus()).toEqual({ state: 'no-camera' });
});

test('fails when the lookup rejects', async () => {
  const { getStatus } = await renderState(() => Promise.reject(new Error('No provider')));

  expect(getStatus()).toEqual({ state: 'failed' });
});

test('is ready only while the session runs', async () => {
  const { emitEvent, getStatus } = await renderState();
  expect(getStatus()).toEqual({ state: 'starting' });

  emitEvent('onStarted');
  expect(getStatus()).toEqual({ state: 'ready', hasTorch: true });

  emitEvent('onStopped');
  expect(getStatus()).toEqual({ state: 'starting' });
});

test('allows the torch only while the session runs', async () => {
  const { emitEvent, result } = await renderState();
  expect(result.current.canSetTorch).toBe(false);

  emitEvent('onStarted');
  expect(result.current.canSetTorch).toBe(true);

  emitEvent('onStopped');
  expect(result.current.canSetTorch).toBe(false);
});

test('does not allow the torch on a device without one', async () => {
  const { emitEvent, result } = await renderState(async () => ({ hasTorch: false }));

  emitEvent('onStarted');

  expect(result.current.canSetTorch).toBe(false);
});

test('stays ready after an error that leaves the session running', async () => {
  const { emitEvent, getStatus } = await renderState();
  emitEvent('onStarted');

  emitEvent('onError');

  expect(getStatus()).toMatchObject({ state: 'ready' });
});

test.each([
  ['onError', 'onStopped'],
  ['onStopped', 'onError'],
] as const)('fails after %s and then %s', async (firstEvent, secondEvent) => {
  const { emitEvent, getStatus } = await renderState();
  emitEvent('onStarted');

  emitEvent(firstEvent);
  emitEvent(secondEvent);

  expect(getStatus()).toEqual({ state: 'failed' });
});

test('does not fail when the app stops the session after a torch error', async () => {
  const { emitEvent, getStatus, setIsActive } = await renderState();
  emitEvent('onStarted');
  emitEvent('onError');

  setIsActive(false);
  emitEvent('onStopped');

  expect(getStatus()).toEqual({ state: 'starting' });
});
