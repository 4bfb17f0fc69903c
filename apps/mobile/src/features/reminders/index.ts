export { useReminderScheduling, useReminderStatus } from "./hooks";
export { NotificationsOffBanner } from "./NotificationsOffBanner";
