import type { DraftChanges } from '../../src/features/plans';

export const FLATWOODS_PLAN: DraftChanges = {
  rxTempMaxF: 80,
  rxRhMin: 35,
  rxWindMinMph: 6,
  rxWindMaxMph: 14,
  rxGustMaxMph: 20,
  rxWindDirs: ['N', 'NE', 'NW'],
  rxWindHeight: 'twenty_foot',
  rxFuelMoistureMin: 8,
  rxMixingHeightMinFt: 2000,
  fields: {
    legal_description: 'Sec. 14, T1N, R2E',
    unit_description:
      'Mesic flatwoods with five years of rough and a cypress dome near the center. The highway forms the north boundary.',
    overstory_description: 'Slash and longleaf pine, 12 to 16 inches, 70 sq ft of basal area.',
    understory_description: 'Dense saw palmetto and gallberry, 4 to 6 ft tall.',
    objectives:
      'Consume 70% of the palmetto and gallberry to lower the wildfire hazard along the highway.',
    max_crown_scorch_percent: 30,
    firebreaks:
      'Disk a 15 ft line on all sides and around the dome. Mow 50 ft of palmetto along the highway.',
    personnel_count: 8,
    equipment: [
      { description: 'Type 6 engine', quantity: '2' },
      { description: 'Tractor-plow', quantity: '1' },
      { description: 'Highway smoke sign', quantity: '4' },
    ],
    transport_wind_min_mph: 9,
    transport_wind_max_mph: 20,
    transport_wind_directions: 'N, NE, NW',
    dispersion_index: '41 to 60 by day',
    max_drought_index: 400,
    firing_techniques:
      'Backing fire from the south line and from two interior plow lines. No head fire in the palmetto.',
    flame_length_ft: 6,
    spread_rate_chains_per_hour: 3,
    smoke_management:
      'Burn only on a northerly wind. Set signs in both directions, and patrol the highway hourly through the night.',
    smoke_sensitive_areas: [
      { name: 'Highway 90', location: 'North boundary' },
      { name: 'Subdivision', location: '0.7 mi northwest' },
    ],
    smoke_impact_evaluation:
      'Passed. No sensitive area lies within five miles downwind on the prescribed winds.',
    contingency_plan:
      'Plow out any spot at once. If smoke reaches the highway, stop ignition and call the Highway Patrol.',
    notification_contacts: [
      { name: 'Forest Service district office', role: 'Authorization', phone: '850-555-0131' },
      { name: 'Highway Patrol', role: 'Traffic control', phone: '850-555-0132' },
      { name: 'Homeowners association', role: 'Neighbors', phone: '850-555-0133' },
    ],
    burn_manager_name: 'Burn boss',
    authorization_period: '9 AM to sunset',
  },
};

export const FLATWOODS_MAP = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" font-family="sans-serif" font-size="11">
  <rect width="400" height="300" fill="#f6f1e4"/>
  <path d="M0 36H400" stroke="#57534e" stroke-width="16"/><path d="M0 36H400" stroke="#fde68a" stroke-dasharray="12 8"/>
  <path d="M50 56H340V256H70Z" fill="#cfe0b8" stroke="#292524" stroke-width="2.5"/>
  <path d="M60 120H336M66 190H336M72 248H336" stroke="#c2410c" stroke-width="3" stroke-dasharray="7 5"/>
  <ellipse cx="215" cy="155" rx="46" ry="22" fill="#b7d5ea" stroke="#292524"/>
  <path d="M372 122V88m-6 9l6 -9l6 9" fill="none" stroke="#292524" stroke-width="2"/>
  <g fill="#292524" text-anchor="middle"><text x="200" y="20" font-weight="700">Highway 90</text><text x="372" y="82" font-weight="700">N</text>
  <text x="215" y="159">Cypress dome</text><text x="200" y="74">Mowed strip</text><text x="200" y="276">Backing fire from each dashed line</text></g>
</svg>`;
