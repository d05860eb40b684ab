export const COMPASS_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export const SECTOR_DEGREES = 360 / COMPASS_DIRECTIONS.length;

/** Returns the sector of `degrees` (0 or more). N covers 337.5° up to, but not including, 22.5°. */
export function getCompassDirection(degrees: number): CompassDirection {
  const sectorIndex = Math.round(degrees / SECTOR_DEGREES) % COMPASS_DIRECTIONS.length;
  return COMPASS_DIRECTIONS[sectorIndex] as CompassDirection;
}

/** Returns the bearing at the center of the sector. */
export function getCompassDegrees(direction: CompassDirection): number {
  return COMPASS_DIRECTIONS.indexOf(direction) * SECTOR_DEGREES;
}

export function getOppositeDirection(direction: CompassDirection): CompassDirection {
  return getCompassDirection(getCompassDegrees(direction) + 180);
}
