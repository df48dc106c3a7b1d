import type { Href } from 'expo-router';

import type { StudyMode } from '@/domain/schedulers/studySession';

export function getDeckHref(deckId: string): Href {
  return { pathname: '/decks/[deckId]', params: { deckId } };
}

export function getStudyHref(deckId: string, mode: StudyMode = 'learn'): Href {
  return { pathname: '/decks/[deckId]/study', params: { deckId, mode } };
}

export function getAddPersonHref(deckId: string): Href {
  return { pathname: '/decks/[deckId]/people/new', params: { deckId } };
}

export function getPersonHref(deckId: string, personId: string): Href {
  return { pathname: '/decks/[deckId]/people/[personId]', params: { deckId, personId } };
}
