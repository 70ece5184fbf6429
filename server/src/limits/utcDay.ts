const DAY_MS = 86_400_000;

export const today = () => new Date().toISOString().slice(0, 10);

export const secondsLeftToday = () =>
  Math.ceil((DAY_MS - (Date.now() % DAY_MS)) / 1000);
