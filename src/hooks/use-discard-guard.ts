import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** Whether an attempt to leave the screen is waiting for the owner's answer. */
  isBlocking: boolean;
  resumeNavigation(): void;
  cancelNavigation(): void;
  /** Turns the guard off. Call it before navigating away from a form that was saved. */
  allowNavigation(): void;
}

/** While `isDirty`, intercepts the back button and gesture. Pass the result to `DiscardSheet`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isBlocking: blockedAction !== null,
    resumeNavigation: () => {
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelNavigation: () => setBlockedAction(null),
    allowNavigation: () => {
      isAllowed.current = true;
    },
  };
}
