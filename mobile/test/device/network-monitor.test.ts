import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { networkMonitor } from '@/device/network-monitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

function subscribeWithInitialState(initialState: Promise<NetworkState>) {
  const listener = jest.fn();
  const remove = jest.fn();
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  addAppStateListener.mockClear();
  const unsubscribe = networkMonitor.subscribe(listener);
  const emitState = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];
  const emitAppState = addAppStateListener.mock.lastCall?.[1];
  return { listener, remove, unsubscribe, emitState, emitAppState };
}

test('reports the current state, then each change', async () => {
  const { listener, emitState } = subscribeWithInitialState(
    Promise.resolve({ isConnected: false }),
  );
  await flushPromises();
  emitState?.({ isConnected: true });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('ignores an initial state that arrives after a change', async () => {
  const { listener, emitState } = subscribeWithInitialState(
    Promise.resolve({ isConnected: false }),
  );
  emitState?.({ isConnected: true });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[true]]);
});

test('reads the state again on return to the foreground', async () => {
  const { listener, emitState, emitAppState } = subscribeWithInitialState(
    Promise.resolve({ isConnected: true }),
  );
  emitState?.({ isConnected: false });
  emitAppState?.('active');
  await flushPromises();
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports online when the state cannot be read', async () => {
  const { listener } = subscribeWithInitialState(Promise.reject(new Error('Unavailable')));
  await flushPromises();
  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = subscribeWithInitialState(Promise.resolve({}));
  unsubscribe();
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribing removes the network and app state listeners', () => {
  const { remove, unsubscribe } = subscribeWithInitialState(Promise.resolve({}));
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(2);
});
