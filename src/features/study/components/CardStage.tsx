import { type ReactElement, useMemo, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { findPerson } from '@/domain/decks/records';
import { clampNumber } from '@/domain/entities/geometry';
import type { StudyCard } from '@/domain/schedulers/selectNextCard';
import { predictNextCard, type StudySession } from '@/domain/schedulers/studySession';
import { SCREEN_PADDING } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { StudyFlashcard } from './StudyFlashcard';
import { StudyPortrait } from './StudyPortrait';
import type { StudyActions } from '../hooks/useStudySession';

/** The card's padding and border on both sides, and the space above and below the card. */
const CARD_INSET = 22;
const STAGE_MARGIN = 28;
const MIN_CAPTION_HEIGHT = 124;
const MIN_PORTRAIT_SIDE = 120;
const MAX_PORTRAIT_SIDE = 440;

type CardStageProps = { session: StudySession; card: StudyCard; actions: StudyActions };

/** The portrait takes the height that the caption leaves. Below its minimum, the card scrolls. */
export function CardStage({ session, card, actions }: CardStageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [stageHeight, setStageHeight] = useState(height);
  const [captionHeight, setCaptionHeight] = useState(MIN_CAPTION_HEIGHT);
  const scrollRef = useRef<ScrollView>(null);
  const cardWidth = Math.min(width - 2 * SCREEN_PADDING, MAX_PORTRAIT_SIDE + CARD_INSET);
  const portraitSide = clampNumber(
    stageHeight - STAGE_MARGIN - CARD_INSET - captionHeight,
    MIN_PORTRAIT_SIDE,
    cardWidth - CARD_INSET,
  );

  const person = findPerson(session.record, card.personId);
  const nextPerson = useMemo(() => {
    const nextCard = predictNextCard(session);
    return nextCard && findPerson(session.record, nextCard.personId);
  }, [session]);

  return (
    <ScrollView
      ref={scrollRef}
      persistentScrollbar
      onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}
      contentContainerClassName={`grow items-center justify-center ${isLargeText ? 'pb-3' : 'pb-5 pt-2'}`}
    >
      <View style={{ width: cardWidth }}>
        <View className="absolute -bottom-3 left-4 right-4 top-8 rounded-sheet border border-outline bg-cardBackground" />
        {/* Invisible, and the same size as the card's portrait, so that the decoded image is cached. */}
        {nextPerson && (
          <View aria-hidden testID="next-portrait" className="absolute opacity-0">
            <StudyPortrait person={nextPerson} side={portraitSide} />
          </View>
        )}
        {person && (
          // A native view of its own: iOS would hide the turning half of the card behind a sibling.
          <View collapsable={false}>
            <StudyFlashcard
              key={session.cardSequence}
              person={person}
              cardState={session.isRevealed ? 'answer' : card.kind}
              portraitSide={portraitSide}
              minCaptionHeight={isLargeText ? 0 : MIN_CAPTION_HEIGHT}
              onCaptionHeight={setCaptionHeight}
              actions={actions}
            />
          </View>
        )}
      </View>
    </ScrollView>
  );
}
