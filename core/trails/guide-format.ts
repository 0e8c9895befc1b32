/** `item`, `profile` and `waypoints` hold JSON, and `geometry` an encoded polyline. Lists read only `trails`. */
export const GUIDE_SCHEMA = `
  CREATE TABLE trails (id TEXT PRIMARY KEY, item TEXT NOT NULL);
  CREATE TABLE trail_details (
    id TEXT PRIMARY KEY REFERENCES trails,
    geometry TEXT NOT NULL,
    profile TEXT NOT NULL,
    waypoints TEXT NOT NULL
  );
  CREATE TABLE outlines (id TEXT PRIMARY KEY, path TEXT NOT NULL);
`;
