// What news can be about. More of `gains` is good, and more of `costs` bad. A company with no
// `costs` has its sector’s. Each list is in the same order in both languages.

export const economyTopics = {
  gains: [
    'exports',
    'tourist arrivals',
    'household spending',
    'factory orders',
    'business investment',
    'farm income',
    'car sales',
    'job openings',
  ],
  costs: ['borrowing costs', 'shipping costs', 'producer costs', 'import prices'],
};

export const sectorTopics = {
  'Information & Communication Technology': {
    gains: ['mobile data use', 'broadband sign-ups', 'roaming revenue'],
    costs: ['network costs', 'marketing costs'],
  },
  'Transportation & Logistics': {
    gains: ['passenger numbers', 'holiday travel', 'freight volumes'],
    costs: ['energy costs', 'maintenance costs'],
  },
  'Property Development': {
    gains: ['property sales', 'rental income', 'new leases'],
    costs: ['building costs', 'interest costs'],
  },
  'Energy & Utilities': {
    gains: ['electricity demand', 'fuel demand', 'energy sales to factories'],
    costs: ['production costs', 'maintenance costs'],
  },
  Banking: {
    gains: ['new lending', 'interest income', 'fee income'],
    costs: ['funding costs', 'operating costs'],
  },
  'Health Care Services': {
    gains: ['check-up bookings', 'medical tourism', 'revenue per visit'],
    costs: ['staff costs', 'medical supply costs'],
  },
  Commerce: {
    gains: ['same-store sales', 'spending per visit', 'online orders'],
    costs: ['shop rents', 'delivery costs'],
  },
  'Electronic Components': {
    gains: ['export orders', 'demand for server parts', 'factory output'],
    costs: ['chip costs', 'copper costs'],
  },
  'Food & Beverage': {
    gains: ['food exports', 'selling prices', 'sales at home'],
    costs: ['ingredient costs', 'packaging costs'],
  },
  'Petrochemicals & Chemicals': {
    gains: ['plastic resin prices', 'export orders', 'product margins'],
    costs: ['feedstock costs', 'shipping costs'],
  },
  'Finance & Securities': {
    gains: ['new consumer loans', 'interest income', 'new customers'],
    costs: ['funding costs', 'operating costs'],
  },
  'Tourism & Leisure': {
    gains: ['hotel bookings', 'room rates', 'tourist spending'],
    costs: ['staff costs', 'food costs'],
  },
  'Construction Materials': {
    gains: ['cement demand', 'new building work', 'selling prices'],
    costs: ['energy costs', 'transport costs'],
  },
  Packaging: {
    gains: ['box orders', 'paper prices', 'parcel volumes'],
    costs: ['pulp costs', 'energy costs'],
  },
  Insurance: {
    gains: ['new premiums', 'investment income', 'policy renewals'],
    costs: ['selling costs', 'operating costs'],
  },
};

export const companyTopics = {
  ADVANC: { gains: ['mobile plan sign-ups', 'broadband revenue'] },
  AOT: { gains: ['passenger numbers', 'airport shop revenue'], costs: ['terminal running costs'] },
  AWC: { gains: ['hotel bookings', 'office rents'] },
  BANPU: { gains: ['coal sales', 'gas output'] },
  BBL: { gains: ['new corporate loans', 'trade finance fees'] },
  BCP: { gains: ['refining margins', 'filling station sales'] },
  BDMS: { gains: ['check-up bookings', 'revenue from abroad'] },
  BEM: { gains: ['metro ridership', 'toll revenue'], costs: ['maintenance costs'] },
  BH: { gains: ['revenue from abroad', 'wellness bookings'] },
  BJC: { gains: ['same-store sales', 'packaging orders'] },
  CCET: { gains: ['assembly orders', 'export shipments'] },
  COM7: { gains: ['phone sales', 'computer sales'] },
  CPALL: { gains: ['same-store sales', 'delivery orders'] },
  CPF: { gains: ['meat exports', 'ready-meal sales'], costs: ['feed costs'] },
  CPN: { gains: ['mall rents', 'mall visits'] },
  CRC: { gains: ['department store sales', 'online orders'] },
  DELTA: { gains: ['data centre orders', 'electric car part sales'] },
  EGCO: { gains: ['electricity sales', 'income from plants abroad'] },
  GPSC: { gains: ['power sales to factories', 'steam sales'] },
  GULF: { gains: ['electricity sales', 'solar output'] },
  HMPRO: { gains: ['same-store sales', 'appliance sales'] },
  IVL: { gains: ['bottle resin orders', 'fibre sales'] },
  KBANK: { gains: ['new small-business loans', 'fee income'] },
  KKP: { gains: ['new car loans', 'wealth management fees'] },
  KTB: { gains: ['new household loans', 'fee income'] },
  KTC: { gains: ['card spending', 'new personal loans'] },
  LH: { gains: ['house presales', 'condominium transfers'] },
  MINT: { gains: ['hotel bookings', 'restaurant sales'] },
  MRDIYT: { gains: ['same-store sales', 'sales at new branches'] },
  MTC: { gains: ['new title loans', 'interest income'] },
  OR: { gains: ['fuel sales', 'coffee sales'], costs: ['station running costs'] },
  OSP: { gains: ['energy drink sales', 'personal care sales'] },
  PTT: { gains: ['gas sales', 'oil trading margins'] },
  PTTEP: { gains: ['gas output', 'average selling prices'], costs: ['drilling costs'] },
  PTTGC: { gains: ['plastic resin orders', 'chemical margins'] },
  RATCH: { gains: ['electricity sales', 'wind farm output'] },
  SCB: { gains: ['new home loans', 'wealth management fees'] },
  SCC: { gains: ['cement sales', 'roofing orders'] },
  SCGP: { gains: ['box orders', 'paper exports'] },
  TCAP: { gains: ['income from its holdings', 'new truck leases'] },
  TFG: { gains: ['chicken exports', 'fresh food shop sales'], costs: ['feed costs'] },
  THAI: { gains: ['ticket sales', 'cargo revenue'], costs: ['jet fuel costs'] },
  TIDLOR: { gains: ['new title loans', 'insurance commissions'] },
  TISCO: { gains: ['new car loans', 'fund management fees'] },
  TLI: { gains: ['new policy sales', 'investment income'] },
  TOP: { gains: ['refining margins', 'jet fuel sales'] },
  TRUE: { gains: ['revenue per subscriber', 'broadband sign-ups'] },
  TTB: { gains: ['new car loans', 'new home loans'] },
  TU: { gains: ['canned seafood orders', 'pet food sales'], costs: ['raw tuna costs'] },
  WHA: { gains: ['industrial land sales', 'warehouse rents'] },
};
