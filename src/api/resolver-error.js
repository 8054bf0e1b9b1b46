export const ResolverErrorCode = {
  ABORTED: "aborted",
  TIMEOUT: "timeout",
  UNREACHABLE: "unreachable",
  HTTP_STATUS: "httpStatus",
  SAME_HOST_REDIRECT: "sameHostRedirect",
  INVALID_REPLY: "invalidReply",
  SECRET_IN_REPLY: "secretInReply",
};

/** `message` can name the resolver's host, so only `code` and `status` may be logged. */
export class ResolverError extends Error {
  constructor(code, message, { status, cause } = {}) {
    super(message, { cause });
    this.code = code;
    this.status = status;
  }
}
