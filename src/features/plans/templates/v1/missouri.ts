import { createNotesField, markOptional, markUnitSpecific } from '../fieldFactories';
import type { PlanTemplate } from '../template.types';
import { OPERATIONS } from './operationFields';
import { SITE } from './siteFields';
import { FULL_RANGE_FIELDS, WEATHER } from './weatherFields';

export const MISSOURI_V1: PlanTemplate = {
  id: 'MO_MDC',
  version: 1,
  name: 'Missouri MDC',
  state: 'MO',
  basis:
    'Follows the content list of the Missouri Department of Conservation’s twelve plan elements.',
  signatureRoles: ['burn_manager'],
  sections: [
    {
      key: 'unit_description',
      title: 'Unit description',
      help: 'Say whose land this is, where it lies and what grows on it.',
      fields: [
        SITE.ownerName,
        markOptional(SITE.ownerPhone),
        SITE.location,
        SITE.plannedAcres,
        SITE.description,
      ],
    },
    {
      key: 'objectives',
      title: 'Objectives',
      help: 'Say what the fire should do, and when it will do that best.',
      fields: [OPERATIONS.objectives, markOptional(OPERATIONS.season)],
    },
    {
      key: 'unit_map',
      title: 'Map',
      help: 'Describe the layout so that a new crew member could find each point.',
      hasUnitMap: true,
      fields: [
        markUnitSpecific(
          createNotesField(
            'map_notes',
            'Map description',
            'Point A is the northeast corner, by the pond. Trucks park at the south gate.',
          ),
        ),
        markOptional(SITE.map),
      ],
    },
    {
      key: 'prescription',
      title: 'Prescription',
      help: 'Set the weather and fire behavior you will burn in. Burn-day weather is checked against these ranges.',
      fields: [
        ...FULL_RANGE_FIELDS,
        WEATHER.fuelMoisture,
        WEATHER.mixingHeight,
        markOptional(WEATHER.flameLength),
        WEATHER.spreadRate,
      ],
    },
    {
      key: 'firebreaks',
      title: 'Firebreaks',
      help: 'Give the type and width of each break, and what lies across it.',
      fields: [
        OPERATIONS.firebreaks,
        markOptional(SITE.adjacentFuels),
        markOptional(OPERATIONS.secondaryLines),
      ],
    },
    {
      key: 'ignition_plan',
      title: 'Ignition plan',
      help: 'Say how you will light the unit, starting with the test fire.',
      hasUnitMap: true,
      fields: [OPERATIONS.firingTechniques, markOptional(OPERATIONS.ignitionSteps)],
    },
    {
      key: 'crew_equipment',
      title: 'Crew and equipment',
      help: 'As a guide from MDC’s course, staff each flank with a crew of three or four.',
      fields: [OPERATIONS.crew, OPERATIONS.equipment],
    },
    {
      key: 'contingency_plan',
      title: 'Safety and contingency',
      help: 'Decide now what the crew does when something goes wrong.',
      fields: [
        OPERATIONS.safety,
        OPERATIONS.contingency,
        markOptional(
          createNotesField(
            'out_of_prescription_plan',
            'Response to weather out of prescription',
            'Stop lighting, cut the fire off at the mowed trail and hold what is burning',
          ),
        ),
      ],
    },
    {
      key: 'smoke_management',
      title: 'Smoke management',
      help: 'Does the unit lie in a nonattainment area for ozone? Between April 15 and September 15, write to Missouri DNR at least 48 hours before you light.',
      fields: [OPERATIONS.smokeManagement, markOptional(OPERATIONS.smokeAreas)],
    },
    {
      key: 'notification_contacts',
      title: 'Notification list',
      help: 'Plan on two calls each to your neighbors, fire department and law enforcement: one ahead of lighting, and one when mop-up is done.',
      fields: [OPERATIONS.notifications],
    },
    {
      key: 'mopup_standards',
      title: 'Mop-up standards',
      help: 'Say how far in you will put fire out, and how long you will patrol. Be strictest beside homes and roads, and expect timber to smolder for days.',
      fields: [OPERATIONS.mopUp],
    },
    {
      key: 'evaluation',
      title: 'Evaluation and monitoring',
      help: 'Say how you will know whether the burn met its objectives.',
      fields: [OPERATIONS.evaluation],
    },
  ],
};
