import {
  createLineField,
  createNameField,
  createNotesField,
  markOptional,
  markUnitSpecific,
  requireBounds,
} from '../fieldFactories';
import type { PlanTemplate } from '../template.types';
import { OPERATIONS } from './operationFields';
import { SITE } from './siteFields';
import { SURFACE_WIND_FIELDS, WEATHER } from './weatherFields';

export const ALABAMA_V1: PlanTemplate = {
  id: 'AL_AFC',
  version: 1,
  name: 'Alabama AFC',
  state: 'AL',
  basis: 'Follows the content list of the Alabama Forestry Commission’s rule 390-X-6-.06.',
  signatureRoles: ['burn_manager', 'witness'],
  signatureHelp:
    'To have Alabama’s liability protection, sign in front of a witness or a notary before you light.',
  sections: [
    {
      key: 'parties',
      title: 'Owner and burn manager',
      help: 'Give a name, mailing address and phone for each. Enter the permit number when you start the burn.',
      fields: [
        SITE.ownerName,
        SITE.ownerAddress,
        SITE.ownerPhone,
        OPERATIONS.managerName,
        createNameField('burn_manager_address', 'Burn manager mailing address'),
        OPERATIONS.managerPhone,
        OPERATIONS.certificationNumber,
      ],
    },
    {
      key: 'unit_description',
      title: 'Tract description',
      help: 'Locate the tract and describe its timber, fuel and terrain.',
      fields: [
        SITE.county,
        SITE.legalDescription,
        SITE.plannedAcres,
        SITE.overstory,
        SITE.understory,
        SITE.fuelType,
        SITE.fuelLoad,
        SITE.topography,
      ],
    },
    {
      key: 'objectives',
      title: 'Purpose',
      help: 'Say why you are burning this tract.',
      fields: [OPERATIONS.objectives],
    },
    {
      key: 'crew_equipment',
      title: 'Crew and equipment',
      help: 'List the people and equipment that the burn needs.',
      fields: [OPERATIONS.crew, OPERATIONS.equipment],
    },
    {
      key: 'smoke_management',
      title: 'Smoke screening',
      help: 'Run the state’s smoke screening for this tract, then list each place it puts at risk.',
      fields: [OPERATIONS.smokeAreas, markOptional(OPERATIONS.smokeManagement)],
    },
    {
      key: 'contingency_plan',
      title: 'Precautions and contacts',
      help: 'Note anything that needs special care, and who hears about the burn.',
      fields: [
        markUnitSpecific(
          createNotesField(
            'special_precautions',
            'Special precautions',
            'Rake around the power poles and keep fire out of the streamside zone',
          ),
        ),
        markOptional(OPERATIONS.contingency),
        markOptional(OPERATIONS.notifications),
      ],
    },
    {
      key: 'prescription',
      title: 'Prescription',
      help: 'Alabama asks for surface and transport wind, an RH range, the highest temperature, the lowest mixing height and a dispersion index.',
      fields: [
        requireBounds(WEATHER.temperature, 'max'),
        requireBounds(WEATHER.rh, 'min', 'max'),
        ...SURFACE_WIND_FIELDS,
        WEATHER.fuelMoisture,
        requireBounds(WEATHER.mixingHeight, 'min'),
        WEATHER.transportWindMin,
        WEATHER.transportWindMax,
        WEATHER.transportWindDirections,
        WEATHER.dispersionIndex,
      ],
    },
    {
      key: 'ignition_plan',
      title: 'Ignition',
      help: 'Give the firing technique, and when ignition should start and finish.',
      fields: [
        OPERATIONS.firingTechniques,
        createLineField('ignition_start_time', 'Ignition start time', '10:30 AM'),
        createLineField('ignition_end_time', 'Ignition completion time', '2:30 PM'),
      ],
    },
    {
      key: 'unit_map',
      title: 'Sketch',
      help: 'An Alabama plan includes a sketch of the area to be burned.',
      hasUnitMap: true,
      fields: [SITE.map, markOptional(OPERATIONS.ignitionSteps)],
    },
  ],
};
