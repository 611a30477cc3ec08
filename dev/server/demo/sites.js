const SITE_WALK = 'Construction site walk';

const site = (siteName, client, mailbox, lat, lng) => ({
  siteName,
  client,
  contactName: 'Sample Contact',
  contactEmail: `${mailbox}@example.com`,
  lat,
  lng,
  locationSource: 'gps',
  locationAccuracy: 8,
});

export const GROUPS = [
  { name: 'Northline Builders', kind: 'company' },
  { name: 'East region', kind: 'user' },
];

/** `risk` scales how much is found there. */
export const SITES = {
  harbor: {
    details: site('Harbor Point Tower', 'Northline Builders', 'harbor', 39.2801, -76.5983),
    group: 'Northline Builders',
    checklist: SITE_WALK,
    risk: 1.1,
  },
  mill: {
    details: site('Mill Street Garage', 'Northline Builders', 'mill', 39.3262, -76.6371),
    group: 'Northline Builders',
    checklist: SITE_WALK,
    risk: 0.75,
  },
  school: {
    details: site('Cedar Ridge School', 'Summit Contracting', 'cedar', 39.4012, -76.6019),
    group: 'East region',
    checklist: SITE_WALK,
    risk: 0.9,
  },
  clinic: {
    details: site('Lakeview Clinic', 'Summit Contracting', 'lakeview', 39.3185, -76.5874),
    group: 'East region',
    checklist: SITE_WALK,
    risk: 0.55,
  },
  warehouse: {
    details: site('Eastside Cold Storage', 'Polar Logistics', 'eastside', 39.2764, -76.5412),
    group: 'General',
    checklist: 'Warehousing',
    risk: 0.8,
  },
};
