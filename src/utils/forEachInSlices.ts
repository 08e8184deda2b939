/** Keeps a slice within about one frame without a JIT, also when it parses Markdown. */
const SLICE_ITEM_COUNT = 200;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Lets the screen update between slices of `items`. Less than one slice waits for no timer. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let itemCount = 0;
  for (const item of items) {
    visit(item);
    if (++itemCount % SLICE_ITEM_COUNT === 0) await yieldToEventLoop();
  }
}
