function repeatMarkup(count: number, createMarkup: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createMarkup(index)).join('');
}

const PINES = repeatMarkup(9, index => {
  const x = 18 + index * 46 + ((index * 7) % 3) * 8;
  const top = 34 + ((index * 5) % 4) * 14;
  return `<path d="M${x} ${top}V${196 + (index % 3) * 8}" stroke="#4a3426" stroke-width="${
    4 + (index % 3)
  }"/>
    <g fill="#2f5233"><ellipse cx="${x}" cy="${top}" rx="20" ry="13"/>
    <ellipse cx="${x - 12}" cy="${top + 18}" rx="17" ry="9"/><ellipse cx="${x + 13}" cy="${
    top + 26
  }" rx="15" ry="8"/></g>`;
});

const SMOKE = repeatMarkup(
  8,
  index =>
    `<circle cx="${70 + index * 44}" cy="${200 - index * 22}" r="${
      44 + index * 9
    }" fill="url(#smoke)"/>`,
);

const FLAMES = repeatMarkup(34, index => {
  const height = 14 + ((index * 11) % 5) * 6;
  const base = `M${index * 12 - 4} ${250 - index * 0.6}`;
  return `<path d="${base}q-2 -${height / 2} 11 -${height}q-1 ${
    height / 2
  } 6 ${height}z" fill="#ea580c"/>
    <path d="${base}m4 0q0 -${height / 4} 6 -${height / 2}l3 ${height / 2}z" fill="#fde047"/>`;
});

function drawPineStand(groundColor: string, foreground: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">
    <radialGradient id="smoke"><stop stop-color="#f5f5f4" stop-opacity=".75"/><stop offset="1" stop-color="#f5f5f4" stop-opacity="0"/></radialGradient>
    <rect width="400" height="300" fill="#a9cbe6"/><rect y="180" width="400" height="120" fill="${groundColor}"/>
    ${PINES}${SMOKE}${foreground}</svg>`;
}

export const BACKING_FIRE_DRAWING = drawPineStand(
  '#b99a55',
  `<path d="M0 248L400 228V300H0z" fill="#292524"/>${FLAMES}`,
);
export const BURNED_STAND_DRAWING = drawPineStand(
  '#35302c',
  '<path d="M0 272L400 250V300H0z" fill="#a8865b"/>',
);
