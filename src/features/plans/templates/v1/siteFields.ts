import {
  createLineField,
  createNameField,
  createNotesField,
  createPhoneField,
  markUnitSpecific,
} from '../fieldFactories';
import type { TemplateField } from '../template.types';

/** Fields about the land and its owner that several version 1 templates share. */
export const SITE = {
  ownerName: markUnitSpecific({ ...createNameField('owner_name', 'Landowner'), prefill: 'owner' }),
  ownerAddress: markUnitSpecific(createNameField('owner_address', 'Landowner mailing address')),
  ownerPhone: markUnitSpecific(createPhoneField('owner_phone', 'Landowner phone')),
  county: markUnitSpecific({ ...createNameField('county', 'County'), prefill: 'county' }),
  location: markUnitSpecific({
    ...createNotesField('location', 'Location', 'Two miles north of town; enter by the south gate'),
    help: 'Give enough detail for a fire department to find the gate.',
    prefill: 'location',
  }),
  legalDescription: markUnitSpecific(
    createLineField('legal_description', 'Section, township and range', 'Sec. 14, T2N, R3E'),
  ),
  plannedAcres: {
    type: 'number',
    key: 'planned_acres',
    label: 'Acres to burn',
    unit: 'acres',
    min: 0,
    isMinExclusive: true,
    max: 100_000,
    isUnitSpecific: true,
    prefill: 'acres',
  },
  description: markUnitSpecific(
    createNotesField(
      'unit_description',
      'Site description',
      'Open pine over native grass on a gentle south slope, with a wooded draw on the east side',
    ),
  ),
  overstory: markUnitSpecific(
    createNotesField(
      'overstory_description',
      'Overstory type and size',
      'Longleaf pine, 10 to 14 inches, 60 sq ft of basal area',
    ),
  ),
  understory: markUnitSpecific(
    createNotesField(
      'understory_description',
      'Understory type and size',
      'Wiregrass and gallberry, with sweetgum sprouts to 6 ft',
    ),
  ),
  fuelType: markUnitSpecific(
    createNotesField('fuel_type', 'Fuel type', 'Cured grass and pine litter, with scattered brush'),
  ),
  fuelLoad: markUnitSpecific(
    createLineField('fuel_load', 'Fuel amount', 'Moderate, about 3 tons per acre'),
  ),
  adjacentFuels: markUnitSpecific(
    createNotesField(
      'adjacent_fuels',
      'Adjacent fuels',
      'Grazed pasture north and west; unburned timber east',
    ),
  ),
  topography: markUnitSpecific(
    createLineField('topography', 'Topography', 'Rolling, slopes under 10%'),
  ),
  burnHistory: markUnitSpecific(
    createNotesField(
      'burn_history',
      'Earlier burns and wildfires',
      'Last burned two winters ago. No wildfire on record.',
    ),
  ),
  values: markUnitSpecific(
    createNotesField(
      'values_at_risk',
      'Values to protect',
      'Power poles on the west line, a hay barn and the boundary fence',
    ),
  ),
  map: {
    type: 'photo',
    key: 'unit_map',
    label: 'Map photo',
    help: 'Photograph a marked-up map that shows firebreaks, ignition points, water and hazards.',
    isUnitSpecific: true,
  },
} satisfies Record<string, TemplateField>;
