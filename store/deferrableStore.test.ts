import { createStore } from 'zustand/vanilla';
import { createDeferrableStore, DEFERRAL_MS } from '@/store/deferrableStore';

const LATEST_CHANGE = [{ count: 2 }, { count: 1 }];

function changeTwiceWhileDeferred() {
  const source = createStore(() => ({ count: 0 }));
  const { store, setDeferred } = createDeferrableStore(source);
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);
  setDeferred(true);
  source.setState({ count: 1 });
  source.setState({ count: 2 });
  return { listener, setDeferred, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());

test('a deferred store does not notify at once', () => {
  expect(changeTwiceWhileDeferred().listener).not.toHaveBeenCalled();
});

test('a deferred store notifies once after the delay', () => {
  const { listener } = changeTwiceWhileDeferred();
  jest.advanceTimersByTime(DEFERRAL_MS);
  expect(listener.mock.calls).toEqual([LATEST_CHANGE]);
});

test('ending the deferral notifies at once', () => {
  const { listener, setDeferred } = changeTwiceWhileDeferred();
  setDeferred(false);
  expect(listener.mock.calls).toEqual([LATEST_CHANGE]);
});

test('a listener that unsubscribed is not notified', () => {
  const { listener, unsubscribe } = changeTwiceWhileDeferred();
  unsubscribe();
  jest.advanceTimersByTime(DEFERRAL_MS);
  expect(listener).not.toHaveBeenCalled();
});
