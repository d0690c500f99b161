/** Only the phone's widget links into the app. */
export function useDiaryLinks(): void {}
