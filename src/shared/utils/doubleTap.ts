export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

export interface TouchPoint {
  pageX: number;
  pageY: number;
  timestamp: number;
}

export function isDoubleTap(previousTouch: TouchPoint | null, touch: TouchPoint): boolean {
  if (!previousTouch) {
    return false;
  }
  const intervalMs = touch.timestamp - previousTouch.timestamp;
  const distance = Math.hypot(touch.pageX - previousTouch.pageX, touch.pageY - previousTouch.pageY);
  return intervalMs > 0 && intervalMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_DISTANCE;
}
