/** A phone gives no way to take a paste before its text box does. */
export function useLongPaste(_longerThan: number, _onText: (text: string) => void): void {}
