import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.js';
import { Button } from '../ui/Button.js';

export function BackToSignIn() {
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      icon="chevron-back"
      title="Back to sign in"
      onPress={() => navigation.popTo(ROUTES.signIn)}
    />
  );
}
