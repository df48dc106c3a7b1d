import { screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';

import { pressButton } from './interactions';
import { launchApp } from './launchApp';
import type { RosterFixture } from '../../dev/fakes/createFixtureEngines';

/** The people in `rosters/namesBelow.json`, which is the default roster: three on each page. */
export const ROSTER_NAMES = [
  'Ada Okafor',
  'Bruno Silva',
  'Chloe Martin',
  'Dev Patel',
  'Elena Petrova',
  'Farid Haddad',
];

type PdfOverrides = Parameters<FakeServices['mediaPicker']['queuePdf']>[0];

export async function importPdf(services: FakeServices, pdf?: PdfOverrides) {
  services.mediaPicker.queuePdf(pdf);
  await pressButton('Import PDF');
}

/** Launches a fresh install and imports `roster`. */
export async function openReview(roster?: RosterFixture, pdf?: PdfOverrides) {
  const services = await launchApp({ services: createFakeServices({ roster }) });
  await importPdf(services, pdf);
  return services;
}

/** Returns the text of each name field in Review, in order. */
export function getCandidateNames(): string[] {
  return screen.queryAllByLabelText(/^Name of face/).map(({ props }) => props.value);
}
