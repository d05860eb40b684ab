import {
  createChecklistField,
  createLineField,
  createNameField,
  createNotesField,
  markClientSpecific,
  markOptional,
  markUnitSpecific,
  requireBounds,
} from '../fieldFactories';
import type { TemplateSection } from '../template.types';
import { OPERATIONS } from './operationFields';
import { SITE } from './siteFields';
import { FULL_RANGE_FIELDS, WEATHER } from './weatherFields';

/** Elements 1 to 10. */
export const NWCG_PLANNING_ELEMENTS: TemplateSection[] = [
  {
    key: 'signature_page',
    title: 'Signature page',
    help: 'The preparer, technical reviewer and agency administrator sign when you finalize.',
    fields: [
      markUnitSpecific({
        ...createNameField('administrative_unit', 'Administrative unit'),
        prefill: 'owner',
      }),
      createLineField('burn_boss_qualification', 'Minimum burn boss qualification', 'RXB2'),
    ],
  },
  {
    key: 'ignition_authorization',
    title: 'Ignition authorization and go/no-go',
    help: 'The authorization (2A) is signed shortly before the burn. You answer the go/no-go checklist (2B) when you start the burn.',
    fields: [
      markOptional(
        createNotesField(
          'ignition_authorization',
          'Conditions of authorization',
          'Brief the administrator on any change since approval, and call before using contingency resources',
        ),
      ),
      {
        type: 'date',
        key: 'authorization_end_date',
        label: 'Authorization expires',
        isOptional: true,
        isUnitSpecific: true,
      },
      markOptional(
        createNotesField(
          'go_no_go_additions',
          'Added go/no-go conditions',
          'The trailhead is closed and swept',
        ),
      ),
    ],
  },
  {
    key: 'complexity_summary',
    title: 'Complexity analysis summary',
    help: 'Use the rating from your PMS 424 analysis. The site audit is only a screening score and does not replace it.',
    fields: [
      {
        type: 'select',
        key: 'complexity_rating',
        label: 'Final complexity rating',
        options: ['Low', 'Moderate', 'High'],
        isUnitSpecific: true,
      },
      markUnitSpecific(
        createNotesField(
          'complexity_rationale',
          'Rationale',
          'Uniform fuel and strong lines, with one highway to keep clear of smoke',
        ),
      ),
    ],
  },
  {
    key: 'area_description',
    title: 'Description of prescribed fire area',
    help: 'Cover the physical description, fuels, unique features and maps.',
    fields: [
      SITE.location,
      SITE.plannedAcres,
      SITE.topography,
      SITE.fuelType,
      SITE.adjacentFuels,
      SITE.values,
      markOptional(SITE.map),
    ],
  },
  {
    key: 'objectives',
    title: 'Objectives',
    help: 'Give measurable resource objectives and fire objectives.',
    fields: [OPERATIONS.objectives],
  },
  {
    key: 'funding',
    title: 'Funding',
    help: 'Give the cost and who pays it.',
    fields: [
      markClientSpecific(createLineField('funding_source', 'Funding source', 'Habitat cost-share')),
      markOptional(
        markClientSpecific(createLineField('estimated_cost', 'Estimated cost', '$30 per acre')),
      ),
    ],
  },
  {
    key: 'prescription',
    title: 'Prescription',
    help: 'Describe the fire you need, then set the conditions that produce it.',
    fields: [
      createNotesField(
        'prescription_narrative',
        'Prescription narrative',
        'Low flanking fire over moist duff will top-kill sprouts and spare the overstory',
      ),
      ...FULL_RANGE_FIELDS,
      requireBounds(WEATHER.fuelMoisture, 'min', 'max'),
      WEATHER.mixingHeight,
      WEATHER.droughtIndex,
      WEATHER.flameLength,
      WEATHER.spreadRate,
      markOptional(
        createNotesField(
          'fire_modeling',
          'Modeling or empirical support',
          'Model runs at both ends of the prescription, and three earlier burns in this fuel',
        ),
      ),
    ],
  },
  {
    key: 'scheduling',
    title: 'Scheduling',
    help: 'Give the time frame, the duration and any dates to avoid.',
    fields: [
      OPERATIONS.season,
      markOptional(createLineField('burn_duration', 'Duration', 'One day, then two of patrol')),
      markOptional(
        createNotesField(
          'scheduling_constraints',
          'Constraints',
          'No ignition on the opening weekend of turkey season',
        ),
      ),
    ],
  },
  {
    key: 'preburn_considerations',
    title: 'Pre-burn considerations and weather',
    help: 'Cover preparation on and off site, forecasts and notifications.',
    fields: [
      createNotesField(
        'preburn_preparation',
        'Preparation',
        'Disk the lines, fell snags near them and post smoke signs',
      ),
      createNotesField(
        'forecast_method',
        'Forecast method and frequency',
        'A spot forecast the evening before and on the morning of the burn',
      ),
      OPERATIONS.notifications,
    ],
  },
  {
    key: 'briefing',
    title: 'Briefing',
    help: 'List what the crew hears before ignition. Change these topics to fit your burn.',
    fields: [
      createChecklistField('briefing_topics', 'Briefing checklist', [
        'Organization and assignments',
        'Objectives and prescription',
        'The burn area',
        'Expected weather and fire behavior',
        'Communications',
        'Ignition and holding plans',
        'Contingency plan and wildfire declaration',
        'Safety and medical plan',
      ]),
    ],
  },
];
