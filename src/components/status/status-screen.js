import { ScreenScrollView } from "../scroll-containers";
import { BroadcastButton } from "./broadcast-button";
import { BroadcastOptions } from "./broadcast-options";
import { ScreenOptions } from "./screen-options";
import { StatusPreview } from "./status-preview";
import { StatusTextField } from "./status-text-field";

export function StatusScreen() {
  return (
    <>
      <ScreenScrollView>
        <StatusPreview />
        <StatusTextField />
        <BroadcastOptions />
        <ScreenOptions />
      </ScreenScrollView>
      <BroadcastButton />
    </>
  );
}
