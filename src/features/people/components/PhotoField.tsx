import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppIcon } from '@/components/common/AppIcon';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ErrorText } from '@/components/common/ErrorText';
import { Portrait } from '@/components/common/Portrait';
import { Sheet } from '@/components/common/Sheet';
import { Spinner } from '@/components/common/Spinner';
import { type PhotoDraft, applyCrop } from '@/domain/entities/photoDraft';
import { openCropScreen } from '@/features/crop/cropRequest';
import { useServices } from '@/hooks/useServices';
import { strings } from '@/strings';

import { usePhotoPicker } from '../hooks/usePhotoPicker';

type PhotoFieldProps = {
  photo: PhotoDraft | null;
  onChange: (photo: PhotoDraft) => void;
  errorMessage?: string;
};

export function PhotoField({ photo, onChange, errorMessage }: PhotoFieldProps): ReactElement {
  const { system } = useServices();
  const picker = usePhotoPicker(onChange);
  const { cameraDenied } = strings.people;

  const cropOrPickPhoto = (): void => {
    if (!photo) return picker.pickPhoto();
    openCropScreen({
      imageUri: photo.originalUri,
      imageSize: photo.originalSize,
      crop: photo.crop,
      onDone: (crop) => onChange(applyCrop(photo, crop)),
    });
  };

  return (
    <View className="gap-3">
      <Pressable
        role="button"
        aria-label={photo ? strings.people.cropPhoto : strings.people.choosePhoto}
        disabled={picker.isLoading}
        onPress={cropOrPickPhoto}
        className="w-[200px] self-center active:opacity-80"
      >
        {photo && !picker.isLoading ? (
          <>
            <Portrait uri={photo.originalUri} crop={photo.crop} className="w-full rounded-sheet" />
            <View className="absolute bottom-2.5 right-2.5 h-11 w-11 items-center justify-center rounded-full bg-elevatedBackground">
              <AppIcon icon="crop" />
            </View>
          </>
        ) : (
          <View className="aspect-square items-center justify-center rounded-sheet border border-outline bg-cardBackground">
            {picker.isLoading ? (
              <Spinner />
            ) : (
              <AppIcon icon="person" color="foregroundMuted" size={64} />
            )}
          </View>
        )}
      </Pressable>
      <ButtonRow>
        <ActionButton
          variant="outlined"
          icon="camera"
          label={strings.people.camera}
          onPress={picker.capturePhoto}
        />
        <ActionButton
          variant="outlined"
          icon="library"
          label={strings.people.library}
          onPress={picker.pickPhoto}
        />
      </ButtonRow>
      <ErrorText
        message={picker.failure === 'unreadable' ? strings.people.photoFailed : errorMessage}
      />
      {picker.failure === 'camera_denied' && (
        <Sheet
          icon="cameraDenied"
          title={cameraDenied.title}
          message={cameraDenied.message}
          onClose={picker.clearFailure}
        >
          <ActionButton
            label={cameraDenied.openSettings}
            onPress={() => {
              picker.clearFailure();
              void system.openAppSettings();
            }}
          />
          <ActionButton
            variant="outlined"
            label={cameraDenied.useLibrary}
            onPress={picker.pickPhoto}
          />
        </Sheet>
      )}
    </View>
  );
}
