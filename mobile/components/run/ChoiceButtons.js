import { mapValues } from 'es-toolkit';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * One choice among a few, as buttons sized for gloves. The chosen one is filled with its tone.
 * @param {{ options: { value, label: string, tone: string, icon?: string }[] }} props An option
 *   with no icon shows its value in that place.
 */
export function ChoiceButtons({ label, options, value, onChoose, disabled, gap }) {
  const styles = useStyles();
  const fillStyles = useFillStyles();

  return (
    <Row gap={gap} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'onTone' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.icon ? option.label : `${option.value} ${option.label}`}
            aria-checked={isChosen}
            // A locked answer keeps its full color, so that it can still be read at a glance.
            disabled={disabled && !isChosen}
            onPress={() => !disabled && onChoose(option.value)}
            style={[styles.choice, isChosen && fillStyles[option.tone]]}
          >
            {option.icon ? (
              <Icon name={option.icon} size={20} color={ink} />
            ) : (
              <Text variant="subheading" color={ink}>
                {option.value}
              </Text>
            )}
            <Text variant="label" color={ink} numberOfLines={1} adjustsFontSizeToFit>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useFillStyles = themedStyles((colors) =>
  mapValues(colors, (color) => ({ backgroundColor: color, borderColor: color })),
);

const useStyles = themedStyles((colors) => ({
  choice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET.answer,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
}));
