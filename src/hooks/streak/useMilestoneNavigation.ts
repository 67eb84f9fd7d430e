export function useMilestoneNavigation(): void {}
