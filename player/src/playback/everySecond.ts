/** Calls back just after each whole second of a clock, until the returned function is called. */
export function everySecond(now: () => number, onSecond: (now: number) => void): () => void {
  const arm = (): ReturnType<typeof setTimeout> => setTimeout(tick, 1001 - (now() % 1000));
  function tick(): void {
    timer = arm();
    onSecond(now());
  }
  let timer = arm();
  return () => clearTimeout(timer);
}
