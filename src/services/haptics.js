import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function createHapticsService() {
  return { playSendFeedback };
}

function playSendFeedback() {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {
    // A device without a vibration motor sends without feedback.
  });
}
