/** Returns the innermost `cause`, such as the driver's error inside a Drizzle error. */
export function getRootCause(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(String(error));
  }
  return error.cause instanceof Error ? getRootCause(error.cause) : error;
}

/** Returns the root cause's SQLSTATE or Node.js error code. */
export function getErrorCode(error: unknown): string | undefined {
  const cause = getRootCause(error);
  return 'code' in cause && typeof cause.code === 'string' ? cause.code : undefined;
}

/** One line for a command's output. Not for request errors, whose messages can quote feedback. */
export function describeError(error: unknown): string {
  const { message, name } = getRootCause(error);
  // A refused connection to a host with several addresses is an AggregateError with no message.
  return message === '' ? (getErrorCode(error) ?? name) : message.replaceAll('\n', ' ');
}
