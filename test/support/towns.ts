import type { LatLon } from '@/core/geo/lat-lon';

/** Approximate town centres all around the mainland. */
export const TOWNS = {
  Reykjavík: { lat: 64.146, lon: -21.94 },
  Keflavík: { lat: 64.002, lon: -22.562 },
  Akranes: { lat: 64.321, lon: -22.073 },
  Borgarnes: { lat: 64.54, lon: -21.92 },
  Ólafsvík: { lat: 64.895, lon: -23.709 },
  Stykkishólmur: { lat: 65.074, lon: -22.729 },
  Búðardalur: { lat: 65.11, lon: -21.766 },
  Patreksfjörður: { lat: 65.596, lon: -23.995 },
  Ísafjörður: { lat: 66.074, lon: -23.123 },
  Hólmavík: { lat: 65.706, lon: -21.67 },
  Hvammstangi: { lat: 65.396, lon: -20.945 },
  Blönduós: { lat: 65.661, lon: -20.281 },
  Sauðárkrókur: { lat: 65.745, lon: -19.643 },
  Siglufjörður: { lat: 66.151, lon: -18.91 },
  Dalvík: { lat: 65.97, lon: -18.531 },
  Akureyri: { lat: 65.683, lon: -18.092 },
  Húsavík: { lat: 66.045, lon: -17.34 },
  Reykjahlíð: { lat: 65.642, lon: -16.911 },
  Vopnafjörður: { lat: 65.755, lon: -14.829 },
  Egilsstaðir: { lat: 65.264, lon: -14.397 },
  Seyðisfjörður: { lat: 65.26, lon: -14.008 },
  Neskaupstaður: { lat: 65.149, lon: -13.69 },
  Djúpivogur: { lat: 64.657, lon: -14.284 },
  Höfn: { lat: 64.254, lon: -15.208 },
  Kirkjubæjarklaustur: { lat: 63.79, lon: -18.05 },
  Vík: { lat: 63.419, lon: -19.008 },
  Hvolsvöllur: { lat: 63.751, lon: -20.226 },
  Hella: { lat: 63.835, lon: -20.4 },
  Selfoss: { lat: 63.935, lon: -20.998 },
  Þorlákshöfn: { lat: 63.856, lon: -21.384 },
} satisfies Record<string, LatLon>;

export type TownName = keyof typeof TOWNS;
