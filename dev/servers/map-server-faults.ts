export const MAP_SERVER_FAULTS = [
  'none',
  'slow',
  'stall',
  'cutConnection',
  'corruptBytes',
  'serverError',
  'captivePortal',
] as const;

export type MapServerFault = (typeof MAP_SERVER_FAULTS)[number];

/** GET returns the current fault's name, and PUT to `FAULT_CONTROL_PATH/<name>` sets it. */
export const FAULT_CONTROL_PATH = '/control/fault';
