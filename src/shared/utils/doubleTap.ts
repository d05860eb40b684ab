export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

export interface TouchPoint {
  pageX: number;
  pageY: number;
  timestamp: number;
}

export function isDoubleTap(previousTouch: TouchPoint | null, touch: TouchPoint): boolean {
  return (
    previousTouch !== null &&
    touch.timestamp - previousTouch.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(touch.pageX - previousTouch.pageX, touch.pageY - previousTouch.pageY) <
      DOUBLE_TAP_DISTANCE
  );
}
