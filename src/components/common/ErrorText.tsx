import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** Renders nothing without a `message`. Screen readers announce each new one. */
export function ErrorText({ message }: { message?: string | null }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View className="flex-row items-center gap-2">
      <AppIcon icon="warning" color="statusError" size={16} />
      <AppText role="alert" variant="detail" color="statusError" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
