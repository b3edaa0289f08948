import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/paths';
import { test as base } from '../e2e/fixtures';

export { expect, type Device } from '../e2e/fixtures';

const MAX_FRAME_COUNT = 10;
/**
 * With reduced motion a sheet jumps into the window, and Chromium can leave parts of it unpainted.
 * A new compositor layer makes it paint them.
 */
const REPAINT_STYLE = '[role="dialog"] [style*="transform"] { will-change: transform; }';

export interface ScreenshotOptions {
  /** Multiplies every font size and line height. Chromium applies it only with `isMobile`. */
  textScale: number;
}

interface CaptureOptions {
  /** Captures with a taller viewport, to show a screen that scrolls in one picture. */
  height?: number;
}

interface ScreenshotFixtures {
  /** Saves the page as screenshots/<project>/<name>.png. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  textScale: [1, { option: true }],
  context: async ({ context, textScale }, provide) => {
    await context.addInitScript(
      (percentage) => {
        addEventListener('DOMContentLoaded', () => {
          document.body.style.setProperty('text-size-adjust', percentage);
        });
      },
      `${textScale * 100}%`,
    );
    await provide(context);
  },
  capture: async ({ page, viewport }, provide, { project }) => {
    /** Overwrites `file` until two frames in a row are equal, which ends transitions. */
    async function saveStableFrame(file: string) {
      let previousFrame: Buffer | undefined;
      for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
        const frame = await page.screenshot({
          path: file,
          animations: 'disabled',
          style: REPAINT_STYLE,
        });
        if (previousFrame?.equals(frame)) return;
        previousFrame = frame;
      }
    }

    await provide(async (name, { height } = {}) => {
      if (height) await page.setViewportSize({ width: viewport!.width, height });
      await saveStableFrame(path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`));
      if (height) await page.setViewportSize(viewport!);
    });
  },
});
