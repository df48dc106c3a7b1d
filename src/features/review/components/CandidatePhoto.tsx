import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { Pill } from '@/components/common/Pill';
import { Portrait } from '@/components/common/Portrait';
import type { ReviewEntry } from '@/domain/review/reviewEntry';
import { strings } from '@/strings';

const text = strings.review;

type CandidatePhotoProps = {
  entry: ReviewEntry;
  /** Names the person in the controls' labels. */
  subject: string;
  onCrop: () => void;
  onToggle: () => void;
  onShowOnPage: () => void;
};

export function CandidatePhoto({
  entry,
  subject,
  onCrop,
  onToggle,
  onShowOnPage,
}: CandidatePhotoProps): ReactElement {
  const { photo, included } = entry;
  const isInDeck = entry.matchStatus === 'existing';
  return (
    <View className="w-full max-w-[220px] self-center">
      <Pressable
        role="button"
        aria-label={text.formatCropLabel(subject)}
        disabled={isInDeck}
        onPress={onCrop}
        className="active:opacity-80"
      >
        <Portrait
          uri={photo.thumbnailUri ?? photo.originalUri}
          crop={photo.thumbnailUri === null ? photo.crop : null}
          className={`w-full rounded-field ${included && !isInDeck ? '' : 'opacity-40'}`}
        />
      </Pressable>
      <Pressable
        role="button"
        aria-label={text.formatShowOnPageLabel(subject)}
        onPress={onShowOnPage}
        className="absolute left-0 top-0 h-11 w-11 items-center justify-center active:opacity-60"
      >
        <View className="h-7 w-7 items-center justify-center rounded-full bg-scrim/50">
          <AppIcon icon="page" color="onScrim" size={15} />
        </View>
      </Pressable>
      {!isInDeck && (
        <Pressable
          role="checkbox"
          aria-label={text.formatIncludeLabel(subject)}
          aria-checked={included}
          onPress={onToggle}
          className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-60"
        >
          <View
            className={`h-[30px] w-[30px] items-center justify-center rounded-full border-2 border-onScrim ${included ? 'bg-accent' : 'bg-scrim/40'}`}
          >
            {included && <AppIcon icon="confirm" color="onAccent" size={17} />}
          </View>
        </Pressable>
      )}
      <View className="pointer-events-none absolute bottom-1.5 left-1.5 right-1.5 items-start">
        <StatusBadge entry={entry} />
      </View>
    </View>
  );
}

function StatusBadge({ entry }: { entry: ReviewEntry }): ReactElement | null {
  if (entry.matchStatus === 'existing')
    return <Pill tone="success" icon="confirm" label={text.alreadyInDeck} />;
  if (entry.matchStatus === 'ambiguous') return <Pill tone="warning" label={text.sameName} />;
  return entry.isDoubtful ? <Pill tone="warning" icon="warning" label={text.checkName} /> : null;
}
