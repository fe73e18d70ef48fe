// Each function here is sent to the browser, so it can use nothing outside itself.

/** Settles once a few frames have gone by with no change to the page. */
export async function becomeStill() {
  await document.fonts.ready;
  let quietFrames = 0;
  const changes = new MutationObserver(() => (quietFrames = 0));
  changes.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  // A sheet stays transparent for a moment before it fades in.
  const awaitsSheet = () =>
    document
      .querySelector('[aria-modal] h1')
      ?.checkVisibility({ opacityProperty: true }) === false;
  while (awaitsSheet() || quietFrames++ < 2) {
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => setTimeout(resolve));
  }
  changes.disconnect();
}

/** Does what a phone's text size setting does, and tells whether anything changed. */
export function scaleText(scale: number) {
  interface Fiber {
    type: unknown;
    return: Fiber;
    memoizedProps: {
      allowFontScaling?: boolean;
      maxFontSizeMultiplier?: number;
      adjustsFontSizeToFit?: boolean;
    };
  }
  const propsAbove = ({ return: parent }: Fiber): Fiber['memoizedProps'] =>
    typeof parent.type === 'string'
      ? {}
      : { ...propsAbove(parent), ...parent.memoizedProps };

  let changed = false;
  for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
    // react-native-web drops these props, so they are read from the Text that drew the element.
    const fiber: Fiber = Object.entries(text).find(([key]) =>
      key.startsWith('__reactFiber'),
    )![1];
    const props = propsAbove(fiber);
    let zoom =
      props.allowFontScaling === false
        ? 1
        : Math.min(scale, props.maxFontSizeMultiplier ?? scale);
    const before = text.style.zoom || '1';
    do {
      text.style.zoom = String(zoom);
      zoom -= 0.05;
    } while (
      props.adjustsFontSizeToFit &&
      zoom >= 1 &&
      text.scrollWidth > text.clientWidth
    );
    changed ||= text.style.zoom !== before;
  }
  return changed;
}

/** How much taller the window must be for nothing to scroll. */
export function hiddenHeight() {
  const front = [...document.querySelectorAll('#phone, [aria-modal]')].at(-1)!;
  const hidden = [...front.querySelectorAll('div')]
    .filter(box => box.scrollHeight > box.clientHeight)
    .filter(box => !box.closest('[aria-hidden=true]'))
    .filter(box => getComputedStyle(box).overflowY === 'auto')
    .map(box => box.scrollHeight - box.clientHeight);
  return Math.max(0, ...hidden);
}

/** Names each text that is cut off, leaves its box, breaks inside a word or shows a raw code. */
export function findSpoiltText() {
  const SLACK = 2;
  const RAW = /\{\{|undefined|NaN|\b[a-z]+_[a-z]+\b|^[a-z]\w+(\.\w+)+$/;
  const WORD_OR_AMOUNT = /\p{L}{2,}|€?\d[\d.,\u00a0]*[\d€]/gu;

  function linesOf(node: Text, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function leaves(line: DOMRect, box: HTMLElement): boolean {
    const { left, right, top, bottom } = box.getBoundingClientRect();
    const { overflowX, overflowY, position, display } = getComputedStyle(box);
    if ([overflowX, overflowY].includes('auto') || box === document.body) {
      return false;
    }
    const excess = Math.max(
      left - line.left,
      line.right - right,
      top - line.top,
      line.bottom - bottom,
    );
    const isAnchored = ['absolute', 'fixed'].includes(position);
    return (
      (excess > SLACK && display !== 'contents') ||
      (!isAnchored && leaves(line, box.parentElement!))
    );
  }

  function flawOf(node: Text) {
    const words = [...node.data.matchAll(WORD_OR_AMOUNT)].map(word =>
      linesOf(node, word.index, word.index + word[0].length),
    );
    if (words.flat().some(line => leaves(line, node.parentElement!))) {
      return 'clipped or overflowing';
    }
    if (words.some(lines => new Set(lines.map(({ top }) => top)).size > 1)) {
      return 'broken inside a word';
    }
    return RAW.test(node.data) && 'a raw code';
  }

  return [...document.querySelectorAll('[dir=auto]')]
    .filter(text => text.checkVisibility({ visibilityProperty: true }))
    .flatMap(text => [...text.childNodes])
    .filter(node => node instanceof Text)
    .flatMap(node => {
      const flaw = flawOf(node);
      return flaw ? `“${node.data}” is ${flaw}` : [];
    });
}
