import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Guards `task` against a double tap: a call is ignored while an earlier one runs, and
 * during the transition to another screen. The returned function has a stable identity.
 */
export function useSingleFlight<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>
) {
  const navigation = useNavigation();
  const isRunningRef = useRef(false);
  const taskRef = useRef(task);
  useLayoutEffect(() => {
    taskRef.current = task;
  });

  return useCallback(
    async (...args: Args): Promise<void> => {
      if (isRunningRef.current || !navigation.isFocused()) return;
      isRunningRef.current = true;
      try {
        await taskRef.current(...args);
      } finally {
        isRunningRef.current = false;
      }
    },
    [navigation]
  );
}
