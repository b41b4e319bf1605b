// A phone's lists already draw their rows on a timer.
export function keepListsDrawing(): void {}
