import path from 'node:path';

/** A `prepare` step that logs every clip that plays to its end. */
export function startAudioLog({ page }) {
  return page.addInitScript(() => {
    window.endedClips = [];
    const logClip = ({ target }) =>
      window.endedClips.push({ source: target.src, duration: target.duration });
    // Media events do not bubble, and capturing also precedes the app's change of the source.
    document.addEventListener('ended', logClip, { capture: true });
  });
}

/** Resolves to the `{ fileName, duration }` of the ended clips, once there are `minimumCount`. */
export async function readEndedClips({ page }, minimumCount = 1) {
  await page.waitForFunction((count) => window.endedClips.length >= count, minimumCount);
  const clips = await page.evaluate(() => window.endedClips);
  return clips.map(({ source, duration }) => ({ fileName: path.basename(source), duration }));
}
