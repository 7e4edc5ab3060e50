const TAP_SLOP = 10;

/** A finger that has slid doesn't also tap what it lifts from, but a mouse would. */
export function treatMouseAsFinger(): void {
  let pressed = { x: 0, y: 0 };
  window.addEventListener('pointerdown', (press) => (pressed = press), { capture: true });
  window.addEventListener(
    'click',
    (click) => {
      const slid = Math.hypot(click.x - pressed.x, click.y - pressed.y) > TAP_SLOP;
      // A click from the keyboard has no detail.
      if (slid && click.detail > 0) click.stopPropagation();
    },
    { capture: true },
  );
}
