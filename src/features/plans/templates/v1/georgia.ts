import { createNotesField, markOptional, markUnitSpecific, requireBounds } from '../fieldFactories';
import type { PlanTemplate } from '../template.types';
import { OPERATIONS } from './operationFields';
import { SITE } from './siteFields';
import { FULL_RANGE_FIELDS, WEATHER } from './weatherFields';

export const GEORGIA_V1: PlanTemplate = {
  id: 'GA',
  version: 1,
  name: 'Georgia',
  state: 'GA',
  basis:
    'Follows the content list of the Georgia Prescribed Fire Council’s ten recommended elements.',
  signatureRoles: ['burn_manager'],
  sections: [
    {
      key: 'burn_manager',
      title: 'Burn boss',
      help: 'The person in charge needs burning experience or training. Enter the permit number when you start the burn.',
      fields: [
        OPERATIONS.managerName,
        OPERATIONS.managerPhone,
        markOptional(
          createNotesField(
            'burn_manager_experience',
            'Experience and training',
            'Certified burner; in charge of 40 burns',
          ),
        ),
      ],
    },
    {
      key: 'emergency_contacts',
      title: 'Contacts',
      help: 'Include the Georgia Forestry Commission, law enforcement, medical help and the fire department.',
      fields: [OPERATIONS.emergencyContacts, markOptional(OPERATIONS.notifications)],
    },
    {
      key: 'objectives',
      title: 'Objectives',
      help: 'State the purpose of the burn.',
      fields: [OPERATIONS.objectives],
    },
    {
      key: 'unit_description',
      title: 'Unit and fuels',
      help: 'Describe the fuels in and around the unit, and any hazards.',
      fields: [
        SITE.ownerName,
        SITE.location,
        SITE.plannedAcres,
        SITE.fuelType,
        SITE.fuelLoad,
        SITE.adjacentFuels,
        markOptional(SITE.values),
      ],
    },
    {
      key: 'burn_history',
      title: 'Burn history',
      help: 'The time since the last fire tells you how much fuel has built up.',
      fields: [SITE.burnHistory],
    },
    {
      key: 'prescription',
      title: 'Prescription',
      help: 'Set wind, temperature, RH and mixing height. Burn-day weather is checked against these ranges.',
      fields: [
        ...FULL_RANGE_FIELDS,
        requireBounds(WEATHER.mixingHeight, 'min'),
        WEATHER.fuelMoisture,
        markOptional(WEATHER.dispersionIndex),
        WEATHER.droughtIndex,
      ],
    },
    {
      key: 'smoke_management',
      title: 'Smoke management',
      help: 'Give the distance to each sensitive area, and say where smoke will settle at night.',
      fields: [
        OPERATIONS.smokeAreas,
        markUnitSpecific(
          createNotesField(
            'down_drainage_smoke',
            'Down-drainage smoke',
            'Night smoke follows the creek to the bridge. Check it at dusk and before dawn.',
          ),
        ),
        markOptional(OPERATIONS.smokeManagement),
      ],
    },
    {
      key: 'burn_operations',
      title: 'Burn operations',
      help: 'Cover break preparation, ignition, holding and mop-up.',
      hasUnitMap: true,
      fields: [
        OPERATIONS.firingTechniques,
        markOptional(OPERATIONS.ignitionSteps),
        markOptional(SITE.map),
        OPERATIONS.firebreaks,
        OPERATIONS.holding,
        OPERATIONS.mopUp,
        markOptional(OPERATIONS.crew),
        markOptional(OPERATIONS.equipment),
      ],
    },
    {
      key: 'contingency_plan',
      title: 'Contingency',
      help: 'Name the escape routes and the lines you will fall back to.',
      fields: [OPERATIONS.contingency, OPERATIONS.safety, OPERATIONS.secondaryLines],
    },
    {
      key: 'evaluation',
      title: 'Evaluation',
      help: 'Say how you will judge objectives, fuel consumption and any problems.',
      fields: [OPERATIONS.evaluation],
    },
  ],
};
