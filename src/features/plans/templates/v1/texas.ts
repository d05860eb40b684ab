import {
  createChecklistField,
  createLineField,
  createNameField,
  createNotesField,
  markOptional,
  markUnitSpecific,
} from '../fieldFactories';
import type { PlanTemplate } from '../template.types';
import { OPERATIONS } from './operationFields';
import { SITE } from './siteFields';
import { FULL_RANGE_FIELDS, WEATHER } from './weatherFields';

export const TEXAS_V1: PlanTemplate = {
  id: 'TX',
  version: 1,
  name: 'Texas',
  state: 'TX',
  basis:
    'Follows the content list of 4 TAC 228.1, for certified and insured prescribed burn managers.',
  signatureRoles: ['burn_manager'],
  sections: [
    {
      key: 'objectives',
      title: 'Purpose',
      help: 'Say why you are burning and what the fire should do.',
      fields: [
        {
          type: 'select',
          key: 'burn_purpose',
          label: 'Main purpose',
          options: [
            'Forest management',
            'Range management',
            'Wildland management',
            'Wildlife management',
            'Wildfire hazard mitigation',
          ],
        },
        OPERATIONS.objectives,
      ],
    },
    {
      key: 'location',
      title: 'Location and description',
      help: 'Identify the property, the area to burn and what must not be harmed.',
      fields: [
        SITE.ownerName,
        SITE.location,
        markOptional(markUnitSpecific(createNameField('emergency_address', '911 address'))),
        SITE.plannedAcres,
        SITE.description,
        markOptional(SITE.values),
      ],
    },
    {
      key: 'personnel',
      title: 'Personnel and equipment',
      help: 'Name a certified manager here only if that person will be there while the unit burns.',
      fields: [
        OPERATIONS.managerName,
        markOptional(createLineField('insurance_policy', 'Insurer and policy number')),
        OPERATIONS.crew,
        markOptional(OPERATIONS.equipment),
      ],
    },
    {
      key: 'vegetation',
      title: 'Vegetation',
      help: 'Give the type and amount of vegetation to be burned.',
      fields: [SITE.fuelType, SITE.fuelLoad, markOptional(SITE.adjacentFuels)],
    },
    {
      key: 'prescription',
      title: 'Prescription',
      help: 'Burn-day weather is checked against these ranges. TCEQ’s outdoor burning rule also limits wind speed and burning hours.',
      fields: [...FULL_RANGE_FIELDS, WEATHER.fuelMoisture, WEATHER.mixingHeight],
    },
    {
      key: 'ignition_plan',
      title: 'Firing techniques',
      help: 'Say how you will prepare the lines and light the unit.',
      hasUnitMap: true,
      fields: [
        OPERATIONS.firingTechniques,
        markOptional(OPERATIONS.ignitionSteps),
        markOptional(OPERATIONS.firebreaks),
        markOptional(SITE.map),
      ],
    },
    {
      key: 'smoke_management',
      title: 'Smoke management',
      help: 'Write ahead to anyone in a home or other sensitive building up to 300 ft downwind. Where smoke could reach a road, plan for flaggers.',
      fields: [OPERATIONS.smokeManagement, markOptional(OPERATIONS.smokeAreas)],
    },
    {
      key: 'contingency_plan',
      title: 'Safety and contingency',
      help: 'Plan for both an escaped fire and a smoke problem.',
      fields: [
        OPERATIONS.safety,
        OPERATIONS.contingency,
        createNotesField(
          'smoke_contingency_plan',
          'Smoke problem response',
          'Stop ignition, send flaggers to the road and call the sheriff',
        ),
        markOptional(OPERATIONS.mopUp),
      ],
    },
    {
      key: 'notification_contacts',
      title: 'Notifications',
      help: 'Include county dispatch and Texas A&M Forest Service central dispatch. Keep proof of each notice for at least five years.',
      fields: [
        OPERATIONS.notifications,
        markOptional(
          createNotesField(
            'burn_ban_procedure',
            'County burn ban procedure',
            'Written notice to the county judge; call both dispatch offices before and after',
          ),
        ),
      ],
    },
    {
      key: 'go_no_go_checklist',
      title: 'Burn/no-burn checklist',
      help: 'The plan needs a written checklist. Change these items to fit your burn.',
      fields: [
        createChecklistField('go_no_go_checklist', 'Burn/no-burn checklist', [
          'Required notices have been given',
          'Firebreaks and other preparation are finished',
          'The current forecast is acceptable',
          'Every prescription limit is met',
          'Smoke requirements are met',
          'The planned crew and equipment are on site',
          'Backup resources are available',
          'The crew has been briefed',
        ]),
      ],
    },
  ],
};
