/** How many of the newest submitted inspections a first pull brings. The rest are searched for. */
export const WORKING_SET_SUBMITTED = 200;
