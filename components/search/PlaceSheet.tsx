// SKELETON
export function PlaceSheet(_props: { placeId: string }): null {
  return null;
}
