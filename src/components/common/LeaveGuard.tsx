import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

type LeaveGuardProps = {
  hasUnsavedChanges: boolean;
  /** Keeps the screen open without a question, so that a failed save can be retried. */
  isSaving?: boolean;
  text?: ComponentProps<typeof DiscardSheet>['text'];
};

/** Asks before the top bar, Android's back button or the iOS back swipe discards changes. */
export function LeaveGuard({
  hasUnsavedChanges,
  isSaving = false,
  text,
}: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges || isSaving, ({ data }) => {
    if (!isSaving) setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      text={text}
      onDiscard={() => {
        setBlockedAction(null);
        if (navigation.isFocused()) navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
