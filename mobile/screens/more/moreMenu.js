export const MORE_MENU = [];
