import { useTranslation } from "react-i18next";

import { InlineMessage } from "../inline-message";

/** `reply` is the result of `testResolver`, or null while the request runs. */
export function ResolverTestResult({ reply }) {
  const { t } = useTranslation();
  if (reply === null) {
    return <InlineMessage text={t("resolver.testing")} />;
  }
  if (reply.error) {
    return (
      <InlineMessage
        tone="danger"
        text={t(`resolver.errors.${reply.error.code}`, {
          status: reply.error.status,
        })}
      />
    );
  }
  return reply.url === null ? (
    <InlineMessage tone="warning" text={t("resolver.replyTooLong")} />
  ) : (
    <InlineMessage
      tone="success"
      text={t("resolver.works", { url: reply.url })}
    />
  );
}
