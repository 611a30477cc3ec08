import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/scales.js';
import { matchesSearch } from '../../utils/matchesSearch.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

const MOST_SHOWN = 4;

/**
 * Offers the `sites` whose `field` matches what is typed there, until one of them is taken.
 * @param {{ field: 'siteName' | 'client', labelOf: (site: object) => string }} props
 */
export function Suggestions({ control, field, sites, label, labelOf, onChoose }) {
  const typed = useWatch({ control, name: field });
  const [taken, setTaken] = useState(typed || null);
  const matches = sites.filter((site) => site[field] && matchesSearch(typed, site[field]));
  if (typed === taken || matches.length === 0) return null;

  return (
    <View style={styles.suggestions}>
      <ChipRow aria-label={label}>
        {uniqBy(matches, labelOf)
          .slice(0, MOST_SHOWN)
          .map((site) => (
            <Chip
              key={labelOf(site)}
              icon="time-outline"
              label={labelOf(site)}
              onPress={() => {
                setTaken(site[field]);
                onChoose(site);
              }}
            />
          ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { marginTop: -SPACE.sm } });
