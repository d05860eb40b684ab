import {
  createLineField,
  createNotesField,
  markOptional,
  markUnitSpecific,
  requireBounds,
} from '../fieldFactories';
import type { PlanTemplate } from '../template.types';
import { OPERATIONS } from './operationFields';
import { SITE } from './siteFields';
import { SURFACE_WIND_FIELDS, WEATHER } from './weatherFields';

export const FLORIDA_V1: PlanTemplate = {
  id: 'FL_FFS',
  version: 1,
  name: 'Florida FFS',
  state: 'FL',
  basis:
    'Follows the content list of F.A.C. 5I-2.006, the Florida Forest Service’s rule for certified burns.',
  signatureRoles: ['burn_manager'],
  sections: [
    {
      key: 'unit_description',
      title: 'Stand or site description',
      help: 'Identify the property and describe the stand.',
      fields: [
        SITE.ownerName,
        SITE.location,
        markOptional(SITE.legalDescription),
        SITE.plannedAcres,
        SITE.description,
        markOptional(SITE.overstory),
        markOptional(SITE.understory),
        markOptional(SITE.burnHistory),
      ],
    },
    {
      key: 'objectives',
      title: 'Objectives',
      help: 'Say what the fire should do, and how much damage is acceptable.',
      fields: [
        OPERATIONS.objectives,
        {
          type: 'number',
          key: 'max_crown_scorch_percent',
          label: 'Acceptable crown scorch',
          unit: 'percent',
          min: 0,
          max: 100,
          isOptional: true,
        },
      ],
    },
    {
      key: 'unit_map',
      title: 'Map and firebreaks',
      help: 'A Florida prescription includes a map of the area to be burned.',
      hasUnitMap: true,
      fields: [SITE.map, markOptional(OPERATIONS.firebreaks)],
    },
    {
      key: 'crew_equipment',
      title: 'Personnel and equipment',
      help: 'Give the number of people and the types of equipment.',
      fields: [
        {
          type: 'number',
          key: 'personnel_count',
          label: 'Number of people',
          min: 1,
          max: 1000,
          isInteger: true,
        },
        OPERATIONS.equipment,
        markOptional(OPERATIONS.crew),
      ],
    },
    {
      key: 'prescription',
      title: 'Prescription',
      help: 'Florida asks for surface and transport wind, the highest temperature, and the lowest RH, fuel moisture and mixing height.',
      fields: [
        requireBounds(WEATHER.temperature, 'max'),
        requireBounds(WEATHER.rh, 'min'),
        ...SURFACE_WIND_FIELDS,
        requireBounds(WEATHER.fuelMoisture, 'min'),
        requireBounds(WEATHER.mixingHeight, 'min'),
        WEATHER.transportWindMin,
        WEATHER.transportWindMax,
        WEATHER.transportWindDirections,
        markOptional(WEATHER.dispersionIndex),
        WEATHER.droughtIndex,
      ],
    },
    {
      key: 'ignition_plan',
      title: 'Fire behavior and ignition',
      help: 'Say how you will light the unit and what the fire should look like.',
      hasUnitMap: true,
      fields: [
        OPERATIONS.firingTechniques,
        WEATHER.flameLength,
        WEATHER.spreadRate,
        markOptional(OPERATIONS.ignitionSteps),
      ],
    },
    {
      key: 'smoke_management',
      title: 'Smoke management',
      help: 'Screen for smoke-sensitive areas, by day and down-drainage at night.',
      fields: [
        OPERATIONS.smokeManagement,
        markOptional(OPERATIONS.smokeAreas),
        markOptional(
          markUnitSpecific(
            createNotesField(
              'smoke_impact_evaluation',
              'Smoke screening result',
              'Passed. No sensitive area lies in the plume on the prescribed winds.',
            ),
          ),
        ),
      ],
    },
    {
      key: 'contingency_plan',
      title: 'Contingency and contacts',
      help: 'Decide what happens if fire crosses the line, and who hears about the burn.',
      fields: [
        markOptional(OPERATIONS.contingency),
        markOptional(OPERATIONS.mopUp),
        markOptional(OPERATIONS.notifications),
      ],
    },
    {
      key: 'authorization',
      title: 'Preparer and authorization',
      help: 'Finalizing records the time and date prepared. Enter the authorization number when you start the burn.',
      fields: [
        OPERATIONS.managerName,
        markOptional(OPERATIONS.certificationNumber),
        {
          type: 'date',
          key: 'planned_burn_date',
          label: 'Planned burn date',
          isOptional: true,
          isUnitSpecific: true,
        },
        markOptional(
          createLineField(
            'authorization_period',
            'Authorization period to request',
            '9 AM to sunset',
          ),
        ),
      ],
    },
  ],
};
