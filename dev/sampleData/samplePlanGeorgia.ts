import type { DraftChanges } from '../../src/features/plans';

const LONGLEAF_FIELDS = {
  fuel_type: 'Wiregrass and longleaf needle litter, with sweetgum and water oak sprouts to 6 ft.',
  adjacent_fuels:
    'Block 3 to the north burned last year. Hardwood bottom to the south; row crops to the east.',
  values_at_risk: 'Power poles on the west line, the equipment barn and four marked cavity trees.',
  personnel: [
    { position: 'Burn boss' },
    { position: 'Igniter, east' },
    { position: 'Igniter, west' },
    { position: 'Engine operator' },
    { position: 'Tractor operator' },
  ],
  equipment: [
    { description: 'Type 6 engine', quantity: '1' },
    { description: 'Tractor with harrow', quantity: '1' },
    { description: 'Drip torch', quantity: '4' },
    { description: 'Smoke warning sign', quantity: '2' },
  ],
  notification_contacts: [
    { name: 'Electric cooperative', role: 'Power line owner', phone: '229-555-0124' },
    { name: 'School office', role: 'Smoke-sensitive site', phone: '229-555-0125' },
    { name: 'East neighbor', role: 'Adjoining owner', phone: '229-555-0126' },
  ],
  firing_techniques:
    'Back fire off the south and east lines, then light strip head fires 60 ft apart, working north into the wind.',
  safety_plan:
    'Escape routes follow the woods road to the barn or lead into the black. Nobody works under the power line in heavy smoke.',
};

export const DORMANT_SEASON_PLAN: DraftChanges = {
  rxTempMinF: 40,
  rxTempMaxF: 65,
  rxRhMin: 30,
  rxRhMax: 55,
  rxWindMinMph: 5,
  rxWindMaxMph: 15,
  rxWindDirs: ['N', 'NW'],
  rxWindHeight: 'twenty_foot',
  rxFuelMoistureMin: 7,
  rxFuelMoistureMax: 12,
  rxMixingHeightMinFt: 1700,
  fields: {
    ...LONGLEAF_FIELDS,
    burn_manager_name: 'Burn boss',
    burn_manager_phone: '229-555-0120',
    burn_manager_experience: 'Certified burner, in charge of about 30 burns a year since 2015.',
    emergency_contacts: [
      { name: 'Forestry Commission county office', role: 'Permit', phone: '229-555-0121' },
      { name: 'County dispatch', role: 'Sheriff, fire and ambulance', phone: '229-555-0122' },
      { name: 'Regional hospital', role: 'Medical', phone: '229-555-0123' },
    ],
    objectives: 'Top-kill 70% of hardwood stems under 2 inches and reduce litter depth by half.',
    fuel_load: 'Two-year rough, about 4 tons per acre',
    burn_history: 'Burned every second winter since 2015. No wildfire on record.',
    dispersion_index: '41 to 70 by day',
    max_drought_index: 350,
    smoke_sensitive_areas: [
      { name: 'Elementary school', location: '1.5 mi north' },
      { name: 'State highway', location: '0.8 mi west' },
    ],
    down_drainage_smoke:
      'Night smoke settles along the creek and can reach the county bridge. Check the bridge at dusk and before dawn.',
    ignition_steps: [
      { action: 'Light the test fire at point A, the southeast corner.' },
      { action: 'Back fire along the south line to point B and up the east line to point D.' },
      { action: 'Light strips from south to north once the black is 100 ft wide.' },
      { action: 'Close the north line at point C by 2:30 PM.' },
    ],
    firebreaks:
      'Woods road on the north. A 10 ft harrowed line on the other sides, freshened that week.',
    holding_plan: 'The engine patrols the south and east lines. The tractor stands by at the barn.',
    mopup_standards: 'Put out stumps and snags within 100 ft of the line before dark.',
    contingency_plan:
      'Stop ignition and attack with the engine while the tractor harrows around the spot. Call the Forestry Commission if it passes a quarter acre.',
    secondary_lines: 'The creek to the south and the crop field to the east.',
    evaluation:
      'Measure litter depth at ten points within a week. Count top-killed stems and crown scorch in May.',
  },
};

export const GROWING_SEASON_DRAFT: DraftChanges = {
  rxTempMinF: 65,
  rxTempMaxF: 88,
  rxRhMin: 35,
  rxRhMax: 60,
  rxWindMinMph: 4,
  rxWindMaxMph: 12,
  rxWindDirs: ['N', 'NW'],
  fields: {
    ...LONGLEAF_FIELDS,
    burn_boss_qualification: 'RXB2',
    complexity_rating: 'Moderate',
    complexity_rationale:
      'Uniform fuel and strong lines, with a school and a highway to keep clear of smoke.',
    topography: 'Nearly flat, draining south',
    objectives:
      'Bring wiregrass into flower on 60% of the block and top-kill 80% of hardwood sprouts.',
    burn_season: 'Late April to mid-June',
  },
};

const stripMarkup = [110, 145, 180]
  .map(y => `<path d="M98 ${y}Q200 ${y - 10} 308 ${y - 2}"/>`)
  .join('');

const pointMarkup = Object.entries({ A: [325, 222], B: [88, 232], C: [78, 62], D: [312, 54] })
  .map(
    ([name, [x, y]]) =>
      `<g transform="translate(${x} ${y})"><circle r="10" fill="#c2410c"/><text y="4" fill="#fff" font-weight="700" text-anchor="middle">${name}</text></g>`,
  )
  .join('');

export const LONGLEAF_MAP = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" font-family="sans-serif" font-size="11">
  <rect width="400" height="300" fill="#f6f1e4"/>
  <path d="M0 270Q70 250 140 270T280 266T400 258" fill="none" stroke="#5b9bd0" stroke-width="5"/>
  <path d="M0 60L400 46" stroke="#b39b78" stroke-width="7"/>
  <path d="M58 0L72 300" stroke="#57534e" stroke-dasharray="10 3 2 3"/>
  <path d="M78 62L312 54L325 222L88 232Z" fill="#cfe0b8" stroke="#292524" stroke-width="2.5"/>
  <g fill="none" stroke="#c2410c" stroke-width="2" stroke-dasharray="6 5">${stripMarkup}</g>
  <path d="M94 222L315 212L304 64" fill="none" stroke="#c2410c" stroke-width="4"/>
  ${pointMarkup}
  <path d="M112 10L134 38m-11 -3l11 3l-1 -11M372 122V88m-6 9l6 -9l6 9" fill="none" stroke="#292524" stroke-width="2"/>
  <rect x="338" y="20" width="20" height="14" fill="#78716c"/>
  <g fill="#292524"><text x="140" y="24">Wind</text><text x="206" y="42">Woods road</text><text x="362" y="31">Barn</text>
  <text x="368" y="82" font-weight="700">N</text><text x="6" y="150">Power line</text><text x="188" y="294">Creek</text>
  <text x="166" y="244">Backing fire</text><text x="160" y="132">Strip head fires</text>
  <text x="142" y="86" font-size="13" font-weight="700">Block 4 · 215 ac</text></g>
</svg>`;
