import { createStore } from 'zustand/vanilla';
import { createPausableStore } from '@/store/pausableStore';

function changeTwiceWhilePaused() {
  const source = createStore(() => ({ count: 0 }));
  const { store, setPaused } = createPausableStore(source);
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);
  setPaused(true);
  source.setState({ count: 1 });
  source.setState({ count: 2 });
  return { listener, setPaused, unsubscribe };
}

test('a paused store does not notify', () => {
  expect(changeTwiceWhilePaused().listener).not.toHaveBeenCalled();
});

test('resuming notifies once, with the latest state', () => {
  const { listener, setPaused } = changeTwiceWhilePaused();
  setPaused(false);
  expect(listener.mock.calls).toEqual([[{ count: 2 }, { count: 1 }]]);
});

test('resuming skips a listener that unsubscribed', () => {
  const { listener, setPaused, unsubscribe } = changeTwiceWhilePaused();
  unsubscribe();
  setPaused(false);
  expect(listener).not.toHaveBeenCalled();
});
