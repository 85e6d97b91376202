import { areasOverlap } from './area.js';
import { badArea } from './badArea.js';

export async function assertNoOverlap(db, area, ownId) {
  const others = await db.coop.findMany({ where: { id: { not: ownId } } });
  const rival = others.find(({ areaPolygon }) => areasOverlap(area, areaPolygon));
  if (!rival) return;
  throw badArea(
    `overlaps that of ${rival.name}. Areas may share a border but no ground: redraw one of them.`,
  );
}
