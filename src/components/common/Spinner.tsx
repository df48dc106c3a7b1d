import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { strings } from '@/strings';
import { usePalette } from '@/theme/ThemeScope';

/** A loading state that fills its parent. */
export function Spinner(): ReactElement {
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator
        size="large"
        color={usePalette().accent}
        accessible
        accessibilityLabel={strings.common.loading}
      />
    </View>
  );
}
