import { useNavigation, useRoute } from '@react-navigation/native';

/** Goes back; or to the named screen, when a link or a reload opened this one by its address. */
export function useBackTo(name, params) {
  const navigation = useNavigation();
  const { path } = useRoute();
  return () => {
    if (path || !navigation.canGoBack()) navigation.popTo(name, params);
    else navigation.goBack();
  };
}
