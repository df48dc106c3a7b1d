import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { StatusMessage } from '@/components/common/StatusMessage';
import { TopBar } from '@/components/common/TopBar';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { strings } from '@/strings';
import { ThemeScope } from '@/theme/ThemeScope';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { CropEditor } from '../components/CropEditor';
import { type CropScreenRequest, useCropRequest } from '../cropRequest';

export function CropScreen(): ReactElement {
  const [request] = useState(() => useCropRequest.getState().request);
  useEffect(() => useCropRequest.setState({ request: null }), []);

  if (!request) return <Redirect href="/" />;
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <CropContent request={request} />
    </ThemeScope>
  );
}

function CropContent({ request }: { request: CropScreenRequest }): ReactElement {
  const closeScreen = useCloseScreen();
  const isLargeText = useIsLargeText();
  const [crop, setCrop] = useState(request.crop);
  const [isDone, setIsDone] = useState(false);
  const [isImageMissing, setIsImageMissing] = useState(false);
  const isChanged = crop !== request.crop;
  const isPlacement = request.placementTitle !== undefined;

  useEffect(() => {
    if (!isDone) return;
    if (isChanged || isPlacement) request.onDone(crop);
    closeScreen();
  }, [isDone, isChanged, isPlacement, request, crop, closeScreen]);

  if (isImageMissing) {
    return (
      <ScreenFrame>
        <TopBar exit="close" title={strings.crop.title} />
        <StatusMessage
          icon="personMissing"
          title={strings.crop.imageMissingTitle}
          message={strings.crop.imageMissing}
        >
          <ActionButton label={strings.common.back} onPress={closeScreen} />
        </StatusMessage>
      </ScreenFrame>
    );
  }

  const doneButton = <ActionButton label={strings.common.done} onPress={() => setIsDone(true)} />;
  return (
    <ScreenFrame>
      <TopBar exit="close" title={request.placementTitle ?? strings.crop.title} />
      <CropEditor
        imageUri={request.imageUri}
        imageSize={request.imageSize}
        crop={crop}
        onChange={setCrop}
        onImageError={() => setIsImageMissing(true)}
      />
      {!isLargeText && (
        <AppText variant="detail" color="foregroundMuted" className="px-4 pb-4 text-center">
          {crop ? strings.crop.hint : strings.crop.wholePhotoHint}
        </AppText>
      )}
      <ScreenFooter>
        {isPlacement ? (
          doneButton
        ) : (
          <ButtonRow>
            <ActionButton
              variant="outlined"
              label={strings.crop.reset}
              onPress={() => setCrop(null)}
            />
            {doneButton}
          </ButtonRow>
        )}
      </ScreenFooter>
      <LeaveGuard hasUnsavedChanges={isChanged && !isDone} />
    </ScreenFrame>
  );
}
