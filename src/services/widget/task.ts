/** iOS draws the widget by itself, from what the app last gave it. */
export function registerWidgetTask(): void {}
