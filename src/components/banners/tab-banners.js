import { MissedRefreshesBanner } from "./missed-refreshes-banner";
import { TimerResetBanner } from "./timer-reset-banner";
import { WifiBanner } from "./wifi-banner";

/** The notices that every tab shows. */
export function TabBanners() {
  return (
    <>
      <WifiBanner />
      <MissedRefreshesBanner />
      <TimerResetBanner />
    </>
  );
}
