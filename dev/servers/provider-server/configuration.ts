import { z } from 'zod';

export const SCENARIOS = ['summer', 'winterStorm'] as const;
export const FAILURES = ['none', 'timeout', 'serverError', 'empty'] as const;

/** GET returns the configuration as JSON, and PATCH changes it. */
export const CONFIGURATION_PATH = '/configuration';

export const configurationSchema = z.object({
  scenario: z.enum(SCENARIOS),
  failure: z.enum(FAILURES),
  /** Base ids of segments that are closed whatever the scenario. */
  closedSegmentIds: z.array(z.string()),
  /** The age of the road feed's own export time, for simulating a stalled feed. */
  roadExportAgeH: z.number().min(0),
});

export type ProviderConfiguration = z.infer<typeof configurationSchema>;
export type Scenario = ProviderConfiguration['scenario'];

export const DEFAULT_CONFIGURATION: ProviderConfiguration = {
  scenario: 'summer',
  failure: 'none',
  closedSegmentIds: [],
  roadExportAgeH: 0,
};

/** Everything that a response depends on, besides the sources. */
export interface ResponseContext extends ProviderConfiguration {
  nowMs: number;
}
