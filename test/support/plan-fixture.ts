import type { PlanDraft } from '@/core/plans/route-plan';

export const PLAN_DRAFT: PlanDraft = {
  name: 'Seljalandsfoss – Básar',
  vehicle: '4x4',
  allowFRoads: true,
  allowTracks: false,
  avoidFords: false,
  waypoints: [
    { lat: 63.6156, lon: -19.9926, label: 'Seljalandsfoss' },
    { lat: 63.6778, lon: -19.4806, label: 'Básar' },
  ],
  geometry: [
    [-19.9926, 63.6156],
    [-19.75, 63.68],
    [-19.4806, 63.6778],
  ],
  distanceM: 27_250,
  durationS: 3900,
  legs: [{ distanceM: 27_250, durationS: 3900 }],
  hazards: [
    {
      type: 'ford',
      name: 'Steinsholtsá',
      segmentId: null,
      lat: 63.68,
      lon: -19.75,
      startIndex: 1,
      endIndex: 1,
      distanceFromStartM: 13_960,
      distanceM: 0,
    },
  ],
  ascentM: null,
  descentM: null,
  profile: null,
  isSample: false,
};
