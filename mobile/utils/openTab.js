import { StackActions } from '@react-navigation/native';
import { ROUTES } from '../constants/routes.js';

/** Shows a tab from anywhere, closing the screens that were opened over the tabs. */
export const openTab = (navigation, screen, params) =>
  navigation.dispatch(StackActions.popTo(ROUTES.tabs, { screen, params }));
