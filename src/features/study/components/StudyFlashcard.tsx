import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { RoundButton } from '@/components/common/RoundButton';
import { getPersonHref } from '@/constants/hrefs';
import type { Person } from '@/domain/entities/person';
import { strings } from '@/strings';
import { CARD_SHADOW } from '@/theme/tokens';

import { CardCaption, type CardState } from './CardCaption';
import { StudyPortrait } from './StudyPortrait';
import { SwipeStamp } from './SwipeStamp';
import { useCardMotion } from '../hooks/useCardMotion';
import type { StudyActions } from '../hooks/useStudySession';

type StudyFlashcardProps = {
  person: Person;
  cardState: CardState;
  portraitSide: number;
  minCaptionHeight: number;
  onCaptionHeight: (height: number) => void;
  actions: StudyActions;
};

/** Mounted anew for each card, so that no state or name carries over to the next. */
export function StudyFlashcard({
  person,
  cardState,
  portraitSide,
  minCaptionHeight,
  onCaptionHeight,
  actions,
}: StudyFlashcardProps): ReactElement {
  const isRevealed = cardState === 'answer';
  const { swipeGesture, swipeProgress, cardStyle, captionStyle } = useCardMotion(
    isRevealed,
    actions.answerCard,
  );

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View testID="study-card" style={cardStyle}>
        <View
          className="rounded-sheet border border-outline bg-elevatedBackground p-2.5"
          style={CARD_SHADOW}
        >
          <StudyPortrait person={person} side={portraitSide} />
          <Animated.View style={captionStyle}>
            <View
              className="items-center justify-center gap-1 px-2 pb-1 pt-2.5"
              style={{ minHeight: minCaptionHeight }}
              onLayout={({ nativeEvent }) => onCaptionHeight(nativeEvent.layout.height)}
            >
              <CardCaption person={person} cardState={cardState} />
            </View>
          </Animated.View>
        </View>
        {cardState === 'question' && (
          // Screen readers use the Show name button.
          <Pressable
            testID="card-flip"
            aria-hidden
            focusable={false}
            onPress={actions.revealName}
            className="absolute inset-0"
          />
        )}
        {isRevealed && (
          <>
            <View className="absolute right-5 top-5">
              <RoundButton
                icon="edit"
                label={strings.study.editPerson}
                onPress={() => router.navigate(getPersonHref(person.deckId, person.id))}
              />
            </View>
            <SwipeStamp isCorrect swipeProgress={swipeProgress} />
            <SwipeStamp isCorrect={false} swipeProgress={swipeProgress} />
          </>
        )}
      </Animated.View>
    </GestureDetector>
  );
}
