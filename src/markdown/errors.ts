export type EditRefusalReason =
  | 'emptyText'
  | 'invalidDate'
  | 'taskNotFound'
  | 'unclosedFence'
  | 'unclosedComment'
  | 'differentParent'
  | 'wouldChangeOtherTasks'
  | 'conflict';

export class EditRefusedError extends Error {
  readonly reason: EditRefusalReason;

  constructor(reason: EditRefusalReason) {
    super(`Edit refused: ${reason}`);
    this.name = 'EditRefusedError';
    this.reason = reason;
  }
}
