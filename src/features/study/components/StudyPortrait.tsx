import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Portrait } from '@/components/common/Portrait';
import type { Person } from '@/domain/entities/person';
import { useServices } from '@/hooks/useServices';

export function StudyPortrait({ person, side }: { person: Person; side: number }): ReactElement {
  const { storage } = useServices();
  return (
    <View className="self-center" style={{ width: side }}>
      <Portrait
        uri={storage.getFileUri(person.originalImagePath)}
        crop={person.crop}
        className="w-full rounded-photo"
      />
    </View>
  );
}
