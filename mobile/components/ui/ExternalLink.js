import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { linkProps } from '../../services/links';
import { SPACE, TARGET } from '../../styles/scales.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A link that leaves the app, such as a citation. With no address it is plain text. */
export const ExternalLink = memo(function ExternalLink({ url, label }) {
  if (!url) {
    return label ? (
      <Text variant="label" color="muted">
        {label}
      </Text>
    ) : null;
  }
  return (
    <Touchable role="link" {...linkProps(url)} style={styles.link}>
      <Text variant="label" color="primary">
        {label || url}
      </Text>
      <Icon name="open-outline" size={16} color="primary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    minHeight: TARGET.min,
    paddingVertical: SPACE.sm,
    // The target reaches into the gaps around it, so that the text sits close to its question.
    marginVertical: -SPACE.sm,
  },
});
