import type { DraftChanges } from '../../src/features/plans';

export const PRAIRIE_PLAN: DraftChanges = {
  rxTempMinF: 40,
  rxTempMaxF: 70,
  rxRhMin: 30,
  rxRhMax: 55,
  rxWindMinMph: 5,
  rxWindMaxMph: 15,
  rxWindDirs: ['S', 'SW', 'W'],
  fields: {
    owner_phone: '573-555-0110',
    unit_description:
      'A planting of big bluestem, Indiangrass and forbs on a gentle south slope. Cedars up to 4 ft are spreading from the east fence. Three seasons of thatch cover the ground.',
    objectives:
      'Remove at least 80% of the thatch, kill 75% of cedars under 4 ft and open bare ground for quail broods.',
    burn_season: 'January to late March, before green-up',
    map_notes:
      'Point A is the northeast corner, beside the pond. Point B is the northwest corner. Point C is the south gate, where trucks park and refill.',
    flame_length_ft: 10,
    firebreaks:
      'Gravel road on the south. A 12 ft disked line inside a 20 ft mowed strip on the other three sides.',
    adjacent_fuels:
      'Grazed fescue to the north and west. Oak woodland with leaf litter to the east.',
    secondary_lines: 'The creek 300 yards north, and the field road beyond the east woods.',
    firing_techniques:
      'Ring fire with two crews. Back off the north and east lines until the black is 60 ft wide, then carry the flanks south and close with a head fire.',
    ignition_steps: [
      { action: 'Light the test fire at point A and watch it for five minutes.' },
      { action: 'Crew 1 backs fire west to point B while crew 2 works down the east line.' },
      { action: 'Widen the black to 60 ft with short strips.' },
      { action: 'Meet at point C and light the head fire on the burn boss’s call.' },
    ],
    personnel: [
      { position: 'Burn boss' },
      { position: 'Igniter, crew 1' },
      { position: 'Sprayer, crew 1' },
      { position: 'Igniter, crew 2' },
      { position: 'Sprayer, crew 2' },
      { position: 'Lookout and weather' },
    ],
    equipment: [
      { description: 'Drip torch', quantity: '3' },
      { description: 'UTV with 60-gallon sprayer', quantity: '2' },
      { description: 'Backpack pump', quantity: '4' },
      { description: 'Two-way radio', quantity: '6' },
    ],
    safety_plan:
      'Natural-fiber clothing, gloves and eye protection for everyone. Escape routes lead into the black or to the gravel road. The first aid kit is in the truck at point C.',
    contingency_plan:
      'Stop ignition and send the nearest UTV to the spot. If it is not held in 10 minutes, call 911 and fall back to the creek.',
    out_of_prescription_plan:
      'Stop lighting and hold. Take a reading every 10 minutes, and cut the fire off at the center trail if conditions do not return.',
    smoke_management:
      'Burn only on a south to west wind, which carries smoke away from the county road. Finish ignition by 3 PM.',
    smoke_sensitive_areas: [
      { name: 'County road', location: '0.2 mi south' },
      { name: 'Neighboring farmhouse', location: '0.6 mi west' },
    ],
    notification_contacts: [
      { name: 'County dispatch', role: 'Sheriff', phone: '573-555-0101' },
      { name: 'Rural fire district', role: 'Fire department', phone: '573-555-0102' },
      { name: 'North neighbor', role: 'Adjoining owner', phone: '573-555-0103' },
      { name: 'East neighbor', role: 'Adjoining owner', phone: '573-555-0104' },
    ],
    mopup_standards:
      'Put out everything within 50 ft of the line, including fence posts and manure. Walk the line at dusk and the next morning.',
    evaluation:
      'Estimate thatch removal the next day. Count live cedars along two transects in June.',
  },
};
