import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import { AppText, type TextVariant } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';
import type { Person } from '@/domain/entities/person';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

/** A longer name is set smaller, so that it takes fewer lines. */
const MAX_FULL_SIZE_NAME_LENGTH = 28;

/** The screen widths, divided by the text scale, at which a long surname fits on one line. */
const MIN_STUDY_NAME_WIDTH = 280;
const MIN_TITLE_WIDTH = 200;

const text = strings.study;

export type CardState = 'introduction' | 'question' | 'answer';

/** A question's caption does not contain the name, so no screen reader can find it. */
export function CardCaption({
  person,
  cardState,
}: {
  person: Person;
  cardState: CardState;
}): ReactElement {
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const announcement = cardState === 'question' ? text.question : person.name;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  if (cardState === 'question') {
    return (
      <>
        <AppText variant={isLargeText ? 'heading' : 'title'} className="text-center">
          {text.question}
        </AppText>
        {!isLargeText && (
          <AppText color="foregroundMuted" className="text-center">
            {text.questionHint}
          </AppText>
        )}
      </>
    );
  }

  const detail =
    person.note || (cardState === 'introduction' && !isLargeText ? text.introductionHint : '');
  return (
    <>
      {cardState === 'introduction' && <Pill tone="accent" icon="newFace" label={text.newFace} />}
      <AppText
        testID="study-name"
        variant={getNameVariant(person.name, width / fontScale)}
        className="max-w-full text-center"
      >
        {person.name}
      </AppText>
      {detail !== '' && (
        <AppText variant="detail" color="foregroundMuted" className="max-w-full text-center">
          {detail}
        </AppText>
      )}
    </>
  );
}

function getNameVariant(name: string, scaledWidth: number): TextVariant {
  if (scaledWidth < MIN_TITLE_WIDTH) return 'heading';
  const isFullSize =
    scaledWidth >= MIN_STUDY_NAME_WIDTH && name.length <= MAX_FULL_SIZE_NAME_LENGTH;
  return isFullSize ? 'studyName' : 'title';
}
