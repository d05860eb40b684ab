function repeatMarkup(count: number, createMarkup: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createMarkup(index)).join('');
}

const trees = repeatMarkup(26, index => {
  const height = 26 + ((index * 37) % 22);
  return `<path d="M${index * 16 - 10} 152l11 -${height}l11 ${height}z" fill="#3f5a45"/>`;
});

const smoke = repeatMarkup(9, index => {
  const radius = 26 + index * 7;
  return `<circle cx="${110 + index * 30}" cy="${
    186 - index * 19
  }" r="${radius}" fill="#ece7e1" opacity=".5"/>`;
});

const flames = repeatMarkup(58, index => {
  const height = 12 + ((index * 53) % 21);
  const color = index % 3 === 0 ? '#fcd34d' : '#f97316';
  return `<path d="M${index * 7 - 6} ${232 - index * 0.6}q1 -9 9 -${height}q0 ${
    height / 2
  } 3 ${height}z" fill="${color}"/>`;
});

/** What the stand-in camera sees: a drawn grass fire. */
export const FIRE_LINE_SCENE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#86b4dc"/><stop offset="1" stop-color="#e6e9e4"/></linearGradient>
  <filter id="blur"><feGaussianBlur stdDeviation="9"/></filter>
  <rect width="400" height="155" fill="url(#sky)"/>${trees}
  <rect y="150" width="400" height="150" fill="#c9a55c"/>
  <g filter="url(#blur)">${smoke}</g>
  <path d="M0 230L400 196V300H0z" fill="#2b2623"/>${flames}
</svg>`;
