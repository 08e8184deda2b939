const OPENERS = ['Lovely.', 'Good going.', 'Nice.', 'There it goes.', 'Well done.', 'Ticked.'];

export function getPraise(completedCount: number): string {
  if (completedCount <= 1) return 'First one today. Good start.';
  const opener = OPENERS[(completedCount - 2) % OPENERS.length] ?? '';
  return `${opener} That’s ${completedCount} today.`;
}
