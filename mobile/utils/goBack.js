/** Goes back, or to the first screen when a link or a reload has left nothing to go back to. */
export function goBack(navigation) {
  if (navigation.canGoBack()) navigation.goBack();
  else navigation.replace(navigation.getState().routeNames[0]);
}
