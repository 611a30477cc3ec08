import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { usePickLogo } from '../../hooks/useBranding.js';
import { usePhotoUri } from '../../hooks/usePhotos.js';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Field } from '../form/Field.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { Mark } from '../ui/Mark.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';

export function LogoField({ control }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'logoSha256' });
  const { value, onChange } = field;
  const picking = usePickLogo();
  const { data: uri, error } = usePhotoUri(value, { small: true });
  const pick = () =>
    picking.mutate(undefined, { onSuccess: (sha256) => onChange(sha256 ?? value) });

  return (
    <Field
      label="Logo"
      hint="PNG, JPEG or WebP. Without one, reports carry the Toeboard logo."
      error={(picking.error ?? fieldState.error)?.message}
    >
      <Stack gap="sm">
        <View style={styles.paper}>
          {!value && <Mark size={56} />}
          {uri && (
            <Image
              alt="Your logo"
              accessibilityLabel="Your logo"
              source={uri}
              contentFit="contain"
              style={styles.logo}
            />
          )}
          {error && <Icon name="cloud-offline-outline" color="ink" />}
        </View>
        <Row>
          {value && (
            <Button grow variant="secondary" title="Remove logo" onPress={() => onChange(null)} />
          )}
          <Button
            grow
            variant="secondary"
            title={value ? 'Replace logo' : 'Choose a logo'}
            loading={picking.isPending}
            onPress={pick}
          />
        </Row>
      </Stack>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: {
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    backgroundColor: colors.paper,
  },
  logo: { width: '100%', height: '100%' },
}));
