import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A knock firm enough to feel through a glove, and firmer for bad news. */
export const knock = ({ heavy = false } = {}) =>
  impactAsync(heavy ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Medium);
