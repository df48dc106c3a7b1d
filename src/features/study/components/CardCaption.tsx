import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type TextVariant } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';
import type { Person } from '@/domain/entities/person';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

/** A longer name is set one size smaller, so that it takes fewer lines. */
const MAX_FULL_SIZE_NAME_LENGTH = 28;

const text = strings.study;

export type CardFace = 'introduction' | 'question' | 'answer';

/** A question's caption does not contain the name, so no screen reader can find it. */
export function CardCaption({ person, face }: { person: Person; face: CardFace }): ReactElement {
  const isLargeText = useIsLargeText();
  const announcement = face === 'question' ? text.question : person.name;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  if (face === 'question') {
    return (
      <>
        <AppText variant={isLargeText ? 'heading' : 'title'} className="text-center">
          {text.question}
        </AppText>
        <AppText
          variant={isLargeText ? 'detail' : 'body'}
          color="foregroundMuted"
          className="text-center"
        >
          {text.questionHint}
        </AppText>
      </>
    );
  }

  const detail =
    person.note || (face === 'introduction' && !isLargeText ? text.introductionHint : '');
  return (
    <>
      {face === 'introduction' && <Pill tone="accent" icon="newFace" label={text.newFace} />}
      <AppText
        testID="study-name"
        variant={getNameVariant(person.name, isLargeText)}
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

function getNameVariant(name: string, isLargeText: boolean): TextVariant {
  if (isLargeText) return 'heading';
  return name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'title' : 'studyName';
}
