export const ADMIN_MENU = [];
