import { confettiColors } from '../../theme';

const PIECE_COUNT = 28;
const GOLDEN_RATIO = 1.618;

export interface ConfettiPiece {
  /** In radians, from the right (0) over the top to the left (π). */
  angle: number;
  /** From 0 for the nearest piece to 1 for the farthest. */
  spread: number;
  rotationDegrees: number;
  style: { width: number; height: number; borderRadius: number; backgroundColor?: string };
}

/** Multiples of the golden ratio look random, yet never cluster. */
export const CONFETTI_PIECES = Array.from({ length: PIECE_COUNT }, (_, index): ConfettiPiece => ({
  angle: ((index + 0.5) / PIECE_COUNT) * Math.PI,
  spread: (index * GOLDEN_RATIO) % 1,
  rotationDegrees: (index * 67) % 180,
  style: {
    width: index % 3 === 0 ? 10 : 6,
    height: index % 2 === 0 ? 10 : 8,
    borderRadius: 3,
    backgroundColor: confettiColors[index % confettiColors.length],
  },
}));
