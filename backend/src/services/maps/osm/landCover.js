const GREEN = new Set(
  'park garden golf_course pitch forest wood grass meadow cemetery recreation_ground village_green'.split(
    ' ',
  ),
);

/** The layer that an outline with these tags is drawn in: water, green or none. */
export function landCoverOf({ natural, waterway, landuse, leisure }) {
  if (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir') return 'water';
  return [leisure, landuse, natural].some((value) => GREEN.has(value)) ? 'green' : undefined;
}
