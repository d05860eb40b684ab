export const audits = {
  title: 'Site audit',
  step: 'Step {{stepNumber}} of {{stepCount}}',
  stepHint: 'If the unit varies, rate its hardest part.',
  seeResult: 'See result',
  resultTitle: 'Audit result',
  save: 'Save audit',
  newAudit: 'New audit',
  auditAgain: 'Audit again',
  export: 'Export',
  history: 'Audit history',
  score: 'Score {{score}}',
  raised: 'Raised from Green because structural exposure is High.',
  highFactors: 'Rated High: {{factors}}',
  contributingFactors: 'Contributing factors',
  factorSummary: '{{factor}}: {{level}}, {{points}} points',
  assessment: 'Assessment',
  assessor: 'Assessed by',
  notes: 'Notes',
  notesPlaceholder: 'How you will handle each High factor',
  immutable: 'A saved audit can’t be edited.',
  locked: 'Saved and locked',
  method: 'A screening score based on NWCG complexity factors.',
  empty: {
    title: 'No audits yet',
    message: 'Walk the unit and answer seven questions to rate how complex the burn will be.',
  },
  ratings: { green: 'Green', yellow: 'Yellow', red: 'Red' },
  levels: { level1: 'Low', level2: 'Moderate', level3: 'High' },
  factors: {
    slope: {
      name: 'Slope',
      question: 'How steep is the ground?',
      level1: 'Level to rolling ground, less than 20% slope.',
      level2: 'Slopes of 20–40%, or broken ground that faces several ways.',
      level3: 'Steeper than 40%, or places where burning material could roll downhill.',
    },
    fuelGroup: {
      name: 'Fuel group',
      question: 'What will carry the fire?',
      level1: 'Short grass or leaf litter. Expect flames below 4 ft.',
      level2: 'Uncut grass, scattered brush or a few years without fire. Expect 4–8 ft flames.',
      level3:
        'Rank grass, cedar, thick palmetto, slash or deep duff. Expect flames above 8 ft or days of smoldering.',
    },
    ignition: {
      name: 'Ignition method',
      question: 'How will you light it?',
      level1: 'A single crew lights by hand, mainly into the wind.',
      level2: 'One or two crews use flanking, strip, point or ring fire.',
      level3:
        'More than two crews, lighting from the air, or interior fire that depends on close timing.',
    },
    containment: {
      name: 'Containment',
      question: 'What will hold the fire inside the unit?',
      level1:
        'Every side is road, water or mineral soil. Vehicles can reach it, and there is a solid fallback line.',
      level2:
        'Parts of the line are mown, wetted or raked. Access is limited, or the fallback is weak.',
      level3:
        'The line is thin or has gaps, heavy fuel lies beyond it, vehicles can’t reach it, or there is no fallback.',
    },
    structures: {
      name: 'Structural exposure',
      question: 'What could be damaged if fire crosses the line?',
      level1: 'The nearest building or utility is more than a quarter mile away.',
      level2: 'The nearest is within a quarter mile, but more than 300 ft away.',
      level3: 'A building, or a utility that fire could harm, is in the unit or within 300 ft.',
    },
    neighbors: {
      name: 'Neighbor posture',
      question: 'Who gets the smoke, and how do they feel about it?',
      level1: 'Neighbors know about the burn and back it. Smoke won’t reach anything sensitive.',
      level2:
        'Some neighbors have worries or haven’t heard. Smoke may briefly reach homes or back roads.',
      level3:
        'Someone objects or has complained before, or smoke could reach a highway, school, hospital or person at risk.',
    },
    crew: {
      name: 'Crew size',
      question: 'Who will be on the line?',
      level1: 'One leader and no more than 8 seasoned people, with 3 or more on each flank.',
      level2: 'A crew of 9 to 20, or a full crew with several first-timers.',
      level3: 'Short-handed for the plan, largely without training, or larger than 20.',
    },
  },
} as const;
