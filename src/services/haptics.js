import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

export function createHapticsService(logger) {
  function logError(error) {
    logger.logError("haptics", error.message);
  }

  function playSendFeedback() {
    impactAsync(ImpactFeedbackStyle.Light).catch(logError);
  }

  function playFailureFeedback() {
    notificationAsync(NotificationFeedbackType.Error).catch(logError);
  }

  return { playSendFeedback, playFailureFeedback };
}
