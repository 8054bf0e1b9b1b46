import { View } from "react-native";

import { AppText } from "./app-text";
import { InlineMessage } from "./inline-message";
import { InputFrame } from "./input-frame";

/** `label` is the accessible name, and the visible one unless `caption` is given. */
export function TextField({
  label,
  caption = label,
  counter,
  error,
  hasError = Boolean(error),
  ...inputProps
}) {
  return (
    <View className="gap-2">
      <View className="mt-2 flex-row items-end justify-between gap-2">
        <AppText aria-hidden variant="label" color="muted" className="shrink">
          {caption}
        </AppText>
        {counter}
      </View>
      <InputFrame
        label={label}
        hasError={hasError}
        className="flex-row items-center gap-3 rounded-2xl pr-4"
        // No line height: iOS misaligns single-line input text that has one.
        inputClassName="max-h-24 min-h-12 min-w-0 flex-1 py-3.5 pl-4 text-[16px]"
        {...inputProps}
      />
      {error && <InlineMessage tone="danger" text={error} />}
    </View>
  );
}

export function UrlField(fieldProps) {
  return (
    <TextField
      placeholder="https://…"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
