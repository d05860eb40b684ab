import {
  createLineField,
  createNotesField,
  markClientSpecific,
  markOptional,
  markUnitSpecific,
} from '../fieldFactories';
import type { PlanTemplate } from '../template.types';
import { NWCG_PLANNING_ELEMENTS } from './nwcgPlanningElements';
import { OPERATIONS } from './operationFields';

export const NWCG_V1: PlanTemplate = {
  id: 'NWCG',
  version: 1,
  name: 'NWCG',
  state: null,
  basis: 'Follows the content list of NWCG’s 21-element prescribed fire plan, PMS 484-1.',
  signatureRoles: ['burn_manager', 'technical_reviewer', 'agency_administrator'],
  hasNumberedSections: true,
  sections: [
    ...NWCG_PLANNING_ELEMENTS,
    {
      key: 'organization_equipment',
      title: 'Organization and equipment',
      help: 'List the minimum positions, equipment and supplies.',
      fields: [
        OPERATIONS.crew,
        OPERATIONS.equipment,
        markOptional(
          createNotesField(
            'supplies',
            'Supplies',
            '20 gallons of torch fuel, drinking water and spare batteries',
          ),
        ),
      ],
    },
    {
      key: 'communication',
      title: 'Communication',
      help: 'Say which channel carries command, tactical and air traffic, and who can be reached by phone.',
      fields: [
        createNotesField(
          'radio_frequencies',
          'Radio plan',
          'Command on channel 1; ignition and holding on channel 2',
        ),
        markOptional(OPERATIONS.emergencyContacts),
      ],
    },
    {
      key: 'safety_medical',
      title: 'Public and personnel safety, medical',
      help: 'Cover hazards and their mitigation, medical procedures and evacuation.',
      fields: [
        OPERATIONS.safety,
        markClientSpecific(
          createNotesField(
            'medical_plan',
            'Medical plan',
            'Call 911 and meet the ambulance at the main gate. The hospital is 20 minutes away.',
          ),
        ),
      ],
    },
    {
      key: 'test_fire',
      title: 'Test fire',
      help: 'Record the weather and the result in the burn log on the day.',
      fields: [
        markUnitSpecific(
          createNotesField(
            'test_fire_location',
            'Test fire location',
            'The downwind corner, in typical fuel, within reach of the engine',
          ),
        ),
      ],
    },
    {
      key: 'ignition_plan',
      title: 'Ignition plan',
      help: 'Cover techniques, sequence, devices and minimum staffing.',
      hasUnitMap: true,
      fields: [
        OPERATIONS.firingTechniques,
        markOptional(OPERATIONS.ignitionSteps),
        markOptional(
          createLineField(
            'ignition_resources',
            'Devices and minimum staffing',
            'Three drip torches, three igniters',
          ),
        ),
      ],
    },
    {
      key: 'holding_plan',
      title: 'Holding plan',
      help: 'Cover procedures, critical points and the minimum organization.',
      fields: [
        OPERATIONS.holding,
        markOptional(
          markUnitSpecific(
            createNotesField(
              'critical_holding_points',
              'Critical holding points',
              'Wet the bend in the east line before lighting it',
            ),
          ),
        ),
      ],
    },
    {
      key: 'contingency_plan',
      title: 'Contingency plan',
      help: 'Say what triggers action, what the action is and who responds.',
      fields: [
        createNotesField(
          'management_action_points',
          'Management action points',
          'Two spot fires at once, or smoke on the highway',
        ),
        OPERATIONS.contingency,
        createNotesField(
          'contingency_resources',
          'Resources and response times',
          'One tractor-plow within 30 minutes',
        ),
      ],
    },
    {
      key: 'wildfire_declaration',
      title: 'Wildfire declaration',
      help: 'Say who declares a wildfire, who takes command and who is told.',
      fields: [
        createLineField('wildfire_declared_by', 'Declaring official', 'Burn boss'),
        createNotesField(
          'wildfire_command',
          'Incident command and notifications',
          'The burn boss commands until relieved, and calls dispatch and the administrator',
        ),
      ],
    },
    {
      key: 'smoke_management',
      title: 'Smoke management and air quality',
      help: 'Cover compliance, sensitive receptors and mitigation. Enter the permit number when you start the burn.',
      fields: [
        OPERATIONS.smokeManagement,
        markOptional(OPERATIONS.smokeAreas),
        markOptional(createLineField('required_permits', 'Permits to obtain', 'State burn permit')),
      ],
    },
    {
      key: 'monitoring',
      title: 'Monitoring',
      help: 'Cover fuels, weather, fire behavior, smoke and objectives.',
      fields: [
        createNotesField(
          'monitoring',
          'Monitoring plan',
          'Log weather and fire behavior every 30 minutes, and smoke every hour',
        ),
        markOptional(OPERATIONS.evaluation),
      ],
    },
    {
      key: 'postburn_activities',
      title: 'Post-burn activities',
      help: 'List what must happen before the file is closed.',
      fields: [
        createNotesField(
          'postburn_activities',
          'Post-burn work',
          'Patrol until out, repair the lines and file the report',
        ),
        markOptional(OPERATIONS.mopUp),
      ],
    },
  ],
};
