/** Runs in the page, so everything that it uses is inside it. */
function findTextFaults(): string[] {
  // Screens out of sight, and what is drawn on a map. A bus's plate is hidden only from the ear.
  const UNREAD = '[aria-hidden=true]:not([data-testid=bus]), svg, .maplibregl-map, noscript';
  const OVERLAYS = '[role=dialog], [role=alert], [data-testid=notification]';
  const WORD = /[A-Za-z\d]+(:\d\d)?/g;
  // Some names are published without their spaces, and no phone is wide enough for those.
  const LONGEST_WORD = 14;
  const SLACK = 1;

  const faults = new Set<string>();

  function boxesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    // A font's box is taller than its letters, and often than its line.
    const reach = 0.4 * parseFloat(getComputedStyle(node.parentElement).fontSize);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, height }) => ({
        x: [left, right],
        y: [top + height / 2 - reach, top + height / 2 + reach],
      }));
  }

  const common = ([a, b], [c, d]) => [Math.max(a, c), Math.min(b, d)];
  const length = ([from, to]) => to - from;

  /** The part of a span that has been scrolled into view, or null if some of it never can be. */
  function inView(element, span, axis) {
    let scrolls = false;
    for (let frame = element; frame; frame = frame.parentElement) {
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(frame);
      const overflow = axis === 'x' ? overflowX : overflowY;
      const isPainted = backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (overflow === 'visible' && !isPainted) continue;
      scrolls ||= overflow === 'auto' || overflow === 'scroll';
      const shown = common(span, axis === 'x' ? [left, right] : [top, bottom]);
      if (!scrolls && length(shown) < length(span) - SLACK) return null;
      span = shown;
    }
    const offScreen = axis === 'x' && (span[0] < -SLACK || span[1] > innerWidth + SLACK);
    return offScreen && !scrolls ? null : span;
  }

  const seen = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const { data: text, parentElement: element } = node;
    if (element.closest(UNREAD) || !element.checkVisibility({ opacityProperty: true })) continue;
    const boxesOfMatch = (match) => boxesOf(node, match.index, match.index + match[0].length);

    for (const word of text.matchAll(WORD)) {
      const lines = new Set(boxesOfMatch(word).map(({ y }) => y[0]));
      if (lines.size > 1 && word[0].length <= LONGEST_WORD) faults.add(`broken: ${word[0]}`);
    }
    for (const box of [...text.matchAll(/\S+/g)].flatMap(boxesOfMatch)) {
      const [x, y] = [inView(element, box.x, 'x'), inView(element, box.y, 'y')];
      if (x && y) seen.push({ node, x, y, layer: element.closest(OVERLAYS) });
      else faults.add(`clipped: ${text}`);
    }
  }

  for (const [index, one] of seen.entries()) {
    for (const other of seen.slice(index + 1)) {
      const meet = ['x', 'y'].every((axis) => length(common(one[axis], other[axis])) > SLACK);
      if (meet && one.node !== other.node && one.layer === other.layer)
        faults.add(`overlapping: ${one.node.data} / ${other.node.data}`);
    }
  }

  const ruler = document.createElement('canvas').getContext('2d');
  for (const input of document.querySelectorAll('input:placeholder-shown')) {
    if (input.closest(UNREAD) || !input.checkVisibility()) continue;
    ruler.font = getComputedStyle(input).font;
    if (ruler.measureText(input.placeholder).width > input.clientWidth + SLACK)
      faults.add(`clipped: ${input.placeholder}`);
  }
  return [...faults];
}

/** Text that is cut off or spills out, lies over other text, or has a Latin word split in two. */
export function textFaults(page): Promise<string[]> {
  return page.evaluate(findTextFaults);
}
