import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import type { PhotoDraft } from '@/domain/entities/photoDraft';
import { CameraPermissionError } from '@/domain/errors';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';

import { useInterruptedPhoto } from './useInterruptedPhoto';
import { loadPhoto } from '../services/loadPhoto';

type PhotoPicker = {
  capturePhoto: () => void;
  pickPhoto: () => void;
  isLoading: boolean;
  failure: 'camera_denied' | 'unreadable' | null;
  clearFailure: () => void;
};

export function usePhotoPicker(onPhoto: (photo: PhotoDraft) => void): PhotoPicker {
  const services = useServices();
  const navigation = useNavigation();
  const { run, isPending, error, reset } = useExclusiveMutation(
    async (getPhotoUri: () => Promise<string | null>) => {
      const photoUri = await getPhotoUri();
      if (photoUri === null) return;
      const photo = await loadPhoto(photoUri, services);
      // A form that was closed meanwhile has already cleared the cache.
      if (navigation.isFocused()) onPhoto(photo);
      else await services.storage.deleteCacheFile(photo.originalUri);
    },
  );

  useEffect(() => {
    const { photoUri } = useInterruptedPhoto.getState();
    if (photoUri === null) return;
    useInterruptedPhoto.setState({ photoUri: null });
    run(async () => photoUri);
  }, [run]);

  return {
    capturePhoto: () => run(() => services.mediaPicker.capturePhoto()),
    pickPhoto: () => run(() => services.mediaPicker.pickPhoto()),
    isLoading: isPending,
    failure: error && (error instanceof CameraPermissionError ? 'camera_denied' : 'unreadable'),
    clearFailure: reset,
  };
}
