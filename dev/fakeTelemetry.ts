import type { Telemetry } from '@/services/types';

/** Drops every event. */
export const fakeTelemetry: Telemetry = { reportEvent: () => undefined };
