import {
  createLineField,
  createNameField,
  createNotesField,
  createPhoneField,
  markUnitSpecific,
} from '../fieldFactories';
import type { ListTemplateField, TemplateField } from '../template.types';

const CONTACT_LIST = {
  type: 'list',
  kind: 'contacts',
  isClientSpecific: true,
  columns: [
    { key: 'name', label: 'Name', format: 'name', example: 'County dispatch' },
    { key: 'role', label: 'Role', format: 'line', example: 'Sheriff' },
    { key: 'phone', label: 'Phone', format: 'phone' },
  ],
} satisfies Partial<ListTemplateField>;

/** Fields about conducting the burn that several version 1 templates share. */
export const OPERATIONS = {
  managerName: createNameField('burn_manager_name', 'Burn manager'),
  managerPhone: createPhoneField('burn_manager_phone', 'Burn manager phone'),
  certificationNumber: createLineField('certification_number', 'Certification number'),
  objectives: {
    ...createNotesField(
      'objectives',
      'Objectives',
      'Top-kill 70% of woody stems under 2 inches and remove most of the litter',
    ),
    help: 'Use numbers you can check after the burn.',
  },
  season: createLineField('burn_season', 'Season', 'Mid-February to late March'),
  firebreaks: markUnitSpecific(
    createNotesField(
      'firebreaks',
      'Firebreaks',
      'Gravel road on the south; a 10 ft disked line on the other three sides',
    ),
  ),
  firingTechniques: createNotesField(
    'firing_techniques',
    'Firing technique',
    'Back off the downwind line to 60 ft of black, light both flanks, then close with a head fire',
  ),
  ignitionSteps: {
    type: 'list',
    kind: 'steps',
    key: 'ignition_steps',
    isUnitSpecific: true,
    label: 'Ignition sequence',
    rowLabel: 'Step',
    columns: [
      {
        key: 'action',
        label: 'Action',
        format: 'notes',
        example: 'Test fire at the northeast corner',
      },
    ],
  },
  crew: {
    type: 'list',
    kind: 'crew',
    key: 'personnel',
    label: 'Crew',
    help: 'Add one entry for each person. Names can wait until burn day.',
    rowLabel: 'Crew member',
    columns: [
      { key: 'position', label: 'Position', format: 'line', example: 'Igniter' },
      { key: 'name', label: 'Name', format: 'name' },
    ],
  },
  equipment: {
    type: 'list',
    kind: 'equipment',
    key: 'equipment',
    label: 'Equipment',
    rowLabel: 'Item',
    columns: [
      { key: 'description', label: 'Description', format: 'line', example: 'Drip torch' },
      { key: 'quantity', label: 'Quantity', format: 'line', example: '3' },
    ],
  },
  holding: createNotesField(
    'holding_plan',
    'Holding plan',
    'One sprayer follows each igniter while a lookout patrols the downwind line',
  ),
  safety: createNotesField(
    'safety_plan',
    'Safety plan',
    'Escape routes lead to the black or the road. Snags are flagged. Everyone carries a radio.',
  ),
  contingency: createNotesField(
    'contingency_plan',
    'Escape response',
    'Stop ignition and attack the spot. If it is not held in 10 minutes, call 911 and fall back to the road.',
  ),
  secondaryLines: markUnitSpecific(
    createNotesField(
      'secondary_lines',
      'Secondary control lines',
      'The county road to the north and the creek to the east',
    ),
  ),
  smokeManagement: createNotesField(
    'smoke_management',
    'Smoke plan',
    'Finish ignition by 3 PM, post signs on the highway and check low spots at dusk',
  ),
  smokeAreas: {
    type: 'list',
    kind: 'smoke_areas',
    key: 'smoke_sensitive_areas',
    isUnitSpecific: true,
    label: 'Smoke-sensitive areas',
    help: 'Roads, homes, schools, hospitals, airports and poultry houses. If there are none, say so.',
    rowLabel: 'Sensitive area',
    columns: [
      { key: 'name', label: 'Place', format: 'line', example: 'State highway' },
      { key: 'location', label: 'Distance and direction', format: 'line', example: '0.5 mi east' },
    ],
  },
  notifications: {
    ...CONTACT_LIST,
    key: 'notification_contacts',
    label: 'Notification list',
    help: 'These contacts become your call list on burn day.',
    rowLabel: 'Contact',
  },
  emergencyContacts: {
    ...CONTACT_LIST,
    key: 'emergency_contacts',
    label: 'Emergency contacts',
    help: 'These contacts are on your call list on burn day.',
    rowLabel: 'Emergency contact',
  },
  mopUp: createNotesField(
    'mopup_standards',
    'Mop-up standard',
    'Put out everything within 50 ft of the line, and check again the next morning',
  ),
  evaluation: createNotesField(
    'evaluation',
    'Evaluation plan',
    'Repeat the photo points the next day and after the first growing season',
  ),
} satisfies Record<string, TemplateField>;
