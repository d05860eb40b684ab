export const home = {
  title: 'Burn units',
  newUnit: 'New unit',
  search: 'Search name, county or client',
  clients: 'Clients',
  allClients: 'All clients',
  exportClient: 'Export this client’s records',
  totals: {
    units_one: 'Unit',
    units_other: 'Units',
    acres: 'Acres',
    burned: 'Burned in {{year}}',
  },
  card: {
    notAudited: 'Not audited',
    unlit: 'Not lit yet',
    active: 'Burning now',
    mopup: 'In mop-up',
    lastBurned: 'Last burned {{date}}',
    neverBurned: 'No burns logged',
  },
  banner: {
    unlit: 'Burn day at {{unitName}}',
    active: '{{unitName}} is burning',
    mopup: '{{unitName}} is in mop-up',
    unlitDuration: 'Not lit yet · log open for {{duration}}',
    activeDuration: 'Active for {{duration}}',
    mopupDuration: 'Started {{duration}} ago',
  },
  empty: {
    title: 'No burn units yet',
    message: 'Add a piece of land you burn to start its plans, audits and burn logs.',
  },
  noMatch: {
    title: 'No units match',
    message: 'Check the spelling, or look across all clients.',
    action: 'Show all units',
  },
} as const;
