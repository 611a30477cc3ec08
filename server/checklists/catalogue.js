/** The built-in checklists. `npm run migrate` loads them, and knows each by its file's name. */
export const CATALOGUE = [
  {
    file: 'construction-site-walk.csv',
    title: 'Construction site walk (29 CFR 1926)',
    sector: 'Construction',
  },
  {
    file: 'construction-survey.csv',
    title: 'Construction full survey (29 CFR 1926)',
    sector: 'Construction',
  },
  {
    file: 'california-construction.csv',
    title: 'California construction (8 CCR)',
    sector: 'Construction',
  },
  {
    file: 'general-industry.csv',
    title: 'General industry (29 CFR 1910)',
    sector: 'General industry',
  },
  {
    file: 'california-general-industry.csv',
    title: 'California general industry (8 CCR)',
    sector: 'General industry',
  },
  {
    file: 'washington-general-industry.csv',
    title: 'Washington general industry (WAC 296)',
    sector: 'General industry',
  },
  {
    file: 'recordkeeping.csv',
    title: 'Injury and illness recordkeeping (29 CFR 1904)',
    sector: 'Recordkeeping',
  },
  {
    file: 'manufacturing.csv',
    title: 'Manufacturing (29 CFR 1910)',
    sector: 'Manufacturing',
  },
  {
    file: 'warehousing.csv',
    title: 'Warehousing (29 CFR 1910)',
    sector: 'Warehousing',
  },
  {
    file: 'healthcare.csv',
    title: 'Healthcare (29 CFR 1910)',
    sector: 'Healthcare',
  },
  {
    file: 'government-workplaces.csv',
    title: 'Federal agency workplaces (29 CFR 1960)',
    sector: 'Government',
  },
  {
    file: 'loss-control-survey.csv',
    title: 'Loss-control survey (29 CFR 1904, 1910)',
    sector: 'Insurance and consulting',
  },
  {
    file: 'motor-carrier.csv',
    title: 'Motor carrier (49 CFR)',
    sector: 'Transportation',
  },
  {
    file: 'surface-mines.csv',
    title: 'Surface mines (30 CFR)',
    sector: 'Mining',
  },
  {
    file: 'underground-mines.csv',
    title: 'Underground mines (30 CFR)',
    sector: 'Mining',
  },
  {
    file: 'shipyards.csv',
    title: 'Shipyards (29 CFR 1915)',
    sector: 'Maritime',
  },
  {
    file: 'marine-terminals.csv',
    title: 'Marine terminals and longshoring (29 CFR 1917, 1918)',
    sector: 'Maritime',
  },
  {
    file: 'agriculture.csv',
    title: 'Agriculture (29 CFR 1928)',
    sector: 'Agriculture',
  },
];
