import { useState, type MouseEvent, type ReactElement } from 'react';
import type { MapViewProps } from '../../src/shared/platform/platformServices';

const DEFAULT_CENTER = { lat: 38.9517, lon: -92.3341 };
const DEGREES_PER_UNIT = 0.00005;
const FILL_PARENT = { position: 'absolute', width: '100%', height: '100%' } as const;

/** A drawn landscape, not the real place. A click yields coordinates near the pin. */
export function BrowserMapView({
  pin,
  isInteractive,
  accessibilityLabel,
  onPress,
}: MapViewProps): ReactElement {
  const [initialCenter] = useState(pin ?? DEFAULT_CENTER);
  const center = !isInteractive && pin ? pin : initialCenter;

  function reportClick({ clientX, clientY, currentTarget }: MouseEvent<SVGSVGElement>): void {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM()?.inverse(),
    );
    onPress?.({ lat: center.lat - y * DEGREES_PER_UNIT, lon: center.lon + x * DEGREES_PER_UNIT });
  }

  const pinX = pin && (pin.lon - center.lon) / DEGREES_PER_UNIT;
  const pinY = pin && (center.lat - pin.lat) / DEGREES_PER_UNIT;
  return (
    <svg
      role="img"
      aria-label={accessibilityLabel}
      viewBox="-200 -200 400 400"
      preserveAspectRatio="xMidYMid slice"
      style={FILL_PARENT}
      onClick={reportClick}
    >
      <rect x={-200} y={-200} width={400} height={400} fill="#e9e6d3" />
      <path d="M-200-200H-20L-48-70-130-22-200-40ZM80 20 200-10V200H30Z" fill="#c5dbb2" />
      <path d="M-96-18 40-64 72 44-70 70Z" fill="#ddd6ae" />
      <path
        d="M150-200C100-120 170-60 118 0S140 130 84 200"
        fill="none"
        stroke="#9cc7e4"
        strokeWidth={7}
      />
      <path d="M-200 96 200 30M-128-200-104 200" fill="none" stroke="#ffffff" strokeWidth={6} />
      {pin && (
        <g transform={`translate(${pinX} ${pinY})`}>
          <path d="M0 0C-5-10-14-17-14-27A14 14 0 0 1 14-27C14-17 5-10 0 0Z" fill="#c2410c" />
          <circle cy={-27} r={5} fill="#ffffff" />
        </g>
      )}
    </svg>
  );
}
