import { noop } from 'es-toolkit';
import type { RoutingProvider } from '../../src/adapters/routing/routing-provider.ts';
import { createFakeRoutingProvider } from '../fakes/fake-providers.ts';
import type { ServerOverrides } from '../start-server.ts';

/** Replaces methods of the fake routing provider, and discards the reports of their failures. */
export function overrideRouting(methods: Partial<RoutingProvider>): ServerOverrides {
  return {
    routingProvider: { ...createFakeRoutingProvider(), ...methods },
    errorReporter: { reportError: noop },
  };
}
