import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/domain/services/Services';

import { createPreviewServices } from './createPreviewServices';
import { simulatePhoneDisplay } from './display/simulatePhoneDisplay';
import { createScenarioServices } from './scenarios/createScenarioServices';
import { createBrowserStorage } from './storage/createBrowserStorage';
import { openIndexedDbBackend } from './storage/openIndexedDbBackend';

async function createServices(query: URLSearchParams): Promise<Services> {
  if (query.has('scenario')) return createScenarioServices(query);
  return createPreviewServices(createBrowserStorage(await openIndexedDbBackend()));
}

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  simulatePhoneDisplay(query);
  const services = await createServices(query);

  // Benchmarks measure launch from this mark, which leaves out the seeding of a scenario.
  performance.mark('app-launch');
  registerRootComponent(() => <AppRoot services={services} />);
}

function showStartupError(error: unknown): void {
  console.error(error);
  const message = Object.assign(document.createElement('pre'), { textContent: String(error) });
  message.style.cssText = 'height: 100%; padding: 24px; white-space: pre-wrap; background: white';
  document.body.replaceChildren(message);
}

startPreview().catch(showStartupError);
