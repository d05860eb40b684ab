/** Draws `subject`, whose origin is the center of the frame, over blurred foliage. */
function drawCloseUp(subject: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-200 -150 400 300">
  <radialGradient id="foliage" cx=".3" cy=".25" r="1"><stop stop-color="#7f9f58"/><stop offset="1" stop-color="#2c4526"/></radialGradient>
  <filter id="blur"><feGaussianBlur stdDeviation="12"/></filter>
  <rect x="-200" y="-150" width="400" height="300" fill="url(#foliage)"/>
  <g filter="url(#blur)" fill="#c3d68a" opacity=".35"><circle cx="-150" cy="70" r="34"/><circle cx="150" cy="-90" r="28"/><circle cx="165" cy="60" r="18"/></g>
  ${subject}
</svg>`;
}

function drawFlower(petalCount: number, petalColors: [string, string], coneColor: string): string {
  const petals = Array.from({ length: petalCount }, (_, index) => {
    const transform = `rotate(${(index * 360) / petalCount})`;
    const color = petalColors[index % 2];
    return `<ellipse cy="-68" rx="14" ry="48" fill="${color}" transform="${transform}"/>`;
  });
  return drawCloseUp(`<path d="M0 0q-10 80 8 150" fill="none" stroke="#35521f" stroke-width="8"/>
  ${petals.join(
    '',
  )}<circle r="32" fill="${coneColor}"/><circle cx="-4" cy="-4" r="19" fill="#fb923c" opacity=".35"/>`);
}

const MONARCH_WINGS = `<g fill="#f28a1d" stroke="#1c1917" stroke-width="9" stroke-linejoin="round">
  <path d="M5 4C60-8 104 14 88 56 70 96 18 78 5 4z"/><path d="M5-6C30-70 110-98 136-78 138-40 96 6 5-6z"/></g>
  <path d="M8-8L118-70M8-8L112-38M50-32L84-78M8 6L86 36M8 6L66 72M8 6L38 66" stroke="#1c1917" stroke-width="3"/>
  <path d="M134-74C132-52 118-32 100-20M90 40C84 70 60 80 42 70" fill="none" stroke="#fff" stroke-width="3.5" stroke-linecap="round" stroke-dasharray="0 9"/>
  <path d="M2-34q6-26 22-34" fill="none" stroke="#1c1917" stroke-width="2"/>`;

const GRASS_BLADES = Array.from({ length: 33 }, (_, index) => {
  const offset = index - 16;
  const tip = `${offset * 9} ${((index * 47) % 90) - 130}`;
  const color = index % 3 === 0 ? '#e2b877' : '#b8683c';
  return `<path d="M${offset * 2} 150Q${offset * 3} 0 ${tip}" stroke="${color}"/>`;
});

export const SPECIES_DRAWINGS = {
  coneflower: drawFlower(14, ['#d885b7', '#e59fcb'], '#7c2d12'),
  sunflower: drawFlower(12, ['#f5b81c', '#fbcf3f'], '#3b2413'),
  aster: drawFlower(22, ['#a99be8', '#c4b9f3'], '#eab308'),
  monarch: drawCloseUp(`${MONARCH_WINGS}<g transform="scale(-1 1)">${MONARCH_WINGS}</g>
  <ellipse cy="8" rx="7" ry="46" fill="#1c1917"/>`),
  grass: drawCloseUp(`<g fill="none" stroke-width="3">${GRASS_BLADES.join('')}</g>`),
};
