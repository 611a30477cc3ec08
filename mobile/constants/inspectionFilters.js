// Home's filters beside the statuses.
export const ARCHIVED = 'archived';
export const THIS_MONTH = 'this-month';
