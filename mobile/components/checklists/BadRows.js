import { counted } from '@toeboard/core/words.js';
import { useState } from 'react';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

const ROWS_AT_A_TIME = 100;

/** Why a file was refused. `problem` is an `invalid_checklist`. */
export function BadRows({ problem, fileName }) {
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  const { rows } = problem.details;
  const showMore = {
    title: 'Show more rows',
    onPress: () => setShownCount(shownCount + ROWS_AT_A_TIME),
  };
  const advice = `Fix ${counted(rows.length, 'row')} in ${fileName}, then choose the file again.`;

  return (
    <Notice
      tone="danger"
      title="Nothing was imported"
      message={rows.length > 0 ? advice : problem.message}
      action={rows.length > shownCount ? showMore : undefined}
    >
      {rows.slice(0, shownCount).map(({ row, message }) => (
        <Text key={row} variant="detail">
          <Text variant="label">Row {row}:</Text> {message}
        </Text>
      ))}
    </Notice>
  );
}
