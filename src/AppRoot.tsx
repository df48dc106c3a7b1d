import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/domain/services/Services';
import { ServicesContext } from '@/hooks/useServices';

const routes = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
