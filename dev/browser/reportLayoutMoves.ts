/**
 * On iOS `onLayout` also fires when a view moves; react-native-web fires it only on a resize. The
 * reorderable list needs its rows' current offsets, so each touch first reports the views that moved.
 */
export function reportLayoutMoves(): void {
  window.ResizeObserver = class extends ResizeObserver {
    private readonly reportedOffsets = new Map<HTMLElement, number>();

    constructor(callback: ResizeObserverCallback) {
      super(callback);
      document.addEventListener('pointerdown', () => this.reportMoves(), { capture: true });
    }

    override observe(target: Element, options?: ResizeObserverOptions) {
      if (target instanceof HTMLElement) this.reportedOffsets.set(target, target.offsetTop);
      super.observe(target, options);
    }

    override unobserve(target: Element) {
      if (target instanceof HTMLElement) this.reportedOffsets.delete(target);
      super.unobserve(target);
    }

    private reportMoves() {
      for (const [target, offset] of [...this.reportedOffsets]) {
        if (target.offsetTop === offset) continue;
        // A new observation always starts with a callback.
        this.unobserve(target);
        this.observe(target);
      }
    }
  };
}
