export function useReminderNavigation(): void {}
