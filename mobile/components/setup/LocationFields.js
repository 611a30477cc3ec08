import { formatCount } from '@toeboard/core/words.js';
import { useWatch } from 'react-hook-form';
import { openAppSettings } from '../../services/links';
import { formatCoordinate } from '../../utils/coordinates.js';
import { TextField } from '../form/TextField.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';

const FEET_PER_METER = 3.281;
const WITHOUT_GPS = 'Type the coordinates, or leave them empty and the report will say so.';
const LABELS = { lat: 'Latitude', lng: 'Longitude' };

const NOTICES = {
  locating: {
    tone: 'primary',
    icon: 'locate',
    title: 'Finding your location…',
    message: "You don't need to wait for it.",
  },
  denied: {
    title: 'Location permission denied',
    message: WITHOUT_GPS,
    action: openAppSettings && { title: 'Open settings', onPress: openAppSettings },
  },
  failed: { title: "Couldn't find your location", message: WITHOUT_GPS },
};

function FoundNotice({ control, fix }) {
  const shown = useWatch({ control, name: ['lat', 'lng'] });
  if (shown.join() !== [fix.lat, fix.lng].map(formatCoordinate).join()) return null;
  const feet = Math.ceil(fix.accuracy * FEET_PER_METER);
  const within = feet > 0 ? `, within ${formatCount(feet)} ft` : '';
  return <Notice tone="success" title={`Located by GPS${within}`} />;
}

export function LocationFields({ control, gps }) {
  const notice = NOTICES[gps.state];
  return (
    <Card
      title="Location"
      action={<Button variant="link" icon="locate" title="Use GPS" onPress={gps.find} />}
    >
      <Row top gap="md">
        {Object.entries(LABELS).map(([name, label]) => (
          <Stack key={name} grow>
            <TextField
              control={control}
              name={name}
              label={label}
              kind="verbatim"
              // A number pad may have no minus sign. Android shows its full keyboard for this.
              keyboardType="numbers-and-punctuation"
            />
          </Stack>
        ))}
      </Row>
      {notice && <Notice {...notice} />}
      {gps.fix && <FoundNotice control={control} fix={gps.fix} />}
    </Card>
  );
}
