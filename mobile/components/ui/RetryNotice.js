import { Notice } from './Notice.js';

/** Reports that one part of a screen failed to load. Renders nothing without an `error`. */
export function RetryNotice({ title, error, tone, onRetry }) {
  if (!error) return null;
  const message =
    error.code === 'unreachable' ? 'Check your connection, then try again.' : error.message;
  return (
    <Notice
      tone={tone}
      title={title}
      message={message}
      action={{ title: 'Retry', onPress: () => onRetry() }}
    />
  );
}
