import { StyleSheet } from 'react-native';
import { useRun, useRunSelector } from '../../hooks/useRun.js';
import { SPACE } from '../../styles/scales.js';
import { EarlierActionsBar } from '../actions/EarlierActionsBar.js';
import { StandingNotice } from './StandingNotice.js';

export function RunNotices() {
  const { isReadOnly } = useRun();
  const { content, summary } = useRunSelector((view) => view);

  return (
    <>
      <StandingNotice content={content} status={summary.status} style={styles.notice} />
      {!isReadOnly && <EarlierActionsBar inspection={content.inspection} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: SPACE.sm } });
