// react-native-web has a constant `fontScale` of 1 and drops the props that limit it, so this module
// reads them from React's fiber tree and applies what a phone would.
import type { Page } from '@playwright/test';

interface Hook {
  memoizedState?: { fontScale?: number };
  queue?: { dispatch(updateState: (state: object) => object): void };
  next: Hook | null;
}

interface FontScaleProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
}

interface Fiber {
  /** A tag name for a DOM element. */
  type: unknown;
  return: Fiber | null;
  memoizedProps: FontScaleProps | null;
  memoizedState: Hook | null;
}

const ANIMATION_ID = 'fontScale';

/** Pairs each element that React rendered with its fiber. */
function getFiberEntries(page: Page) {
  return page.evaluateHandle(() =>
    [...document.body.querySelectorAll<HTMLElement>('*')].flatMap(element =>
      Object.entries(element)
        .filter(([key]) => key.startsWith('__reactFiber$'))
        .map(([, fiber]) => ({ element, fiber: fiber as Fiber })),
    ),
  );
}

/** Sets the result of each mounted `useWindowDimensions`, until the viewport is next resized. */
export async function setWindowFontScale(page: Page, fontScale: number) {
  const fiberEntries = await getFiberEntries(page);
  await fiberEntries.evaluate((entries, scale) => {
    const fibers = new Set<Fiber>();
    for (const entry of entries) {
      for (let fiber = entry.fiber; fiber; fiber = fiber.return) {
        fibers.add(fiber);
      }
    }
    for (const fiber of fibers) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.fontScale) {
          hook.queue?.dispatch(dimensions => ({ ...dimensions, fontScale: scale }));
        }
      }
    }
  }, fontScale);
}

/** Scales each unscaled Text and TextInput until `resetTextScale`, and returns their count. */
export async function setTextScale(page: Page, fontScale: number) {
  const fiberEntries = await getFiberEntries(page);
  return fiberEntries.evaluate(
    (entries, { scale, id }) => {
      /** Merges the props of the components between the element and its parent element. */
      function getComponentProps(elementFiber: Fiber): FontScaleProps {
        let props: FontScaleProps = {};
        let fiber = elementFiber.return;
        for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
          props = { ...fiber.memoizedProps, ...props };
        }
        return props;
      }

      function isOverflowing(element: HTMLElement): boolean {
        const textRange = new Range();
        textRange.selectNodeContents(element);
        return textRange.getBoundingClientRect().width > element.getBoundingClientRect().width;
      }

      // All styles are read before any is changed, because nested text inherits its size.
      const texts = entries
        .filter(({ element }) => element.matches('[dir=auto], [dir=auto] span'))
        .filter(({ element }) => element.getAnimations().every(animation => animation.id !== id))
        .map(({ element, fiber }) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize, lineHeight, props: getComponentProps(fiber) };
        })
        .filter(({ props }) => props.allowFontScaling !== false);

      for (const { element, fontSize, lineHeight, props } of texts) {
        let multiplier = Math.min(scale, props.maxFontSizeMultiplier ?? scale);
        do {
          // An animation overrides the style without changing the attributes that React manages.
          element.animate(
            {
              fontSize: `calc(${fontSize} * ${multiplier})`,
              lineHeight: `calc(${lineHeight} * ${multiplier})`,
            },
            { id, fill: 'forwards' },
          );
          multiplier -= 0.05;
        } while (props.adjustsFontSizeToFit && isOverflowing(element) && multiplier > 0);
      }
      return texts.length;
    },
    { scale: fontScale, id: ANIMATION_ID },
  );
}

export async function resetTextScale(page: Page) {
  await page.evaluate(animationId => {
    document
      .getAnimations()
      .filter(({ id }) => id === animationId)
      .forEach(animation => animation.cancel());
  }, ANIMATION_ID);
}
