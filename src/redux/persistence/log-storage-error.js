/** Logs no error message, because it can quote the stored text. */
export function logStorageError(logger, operation, error) {
  logger.logError("storage", `${operation}: ${error.code ?? error.name}`);
}
