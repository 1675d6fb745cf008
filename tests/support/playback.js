import { flushPromises } from './startStores';

const MAX_CLIP_COUNT = 1000;

/** Ends the playing clip `clipCount` times, and lets the next one start each time. */
export async function finishClips(videoPlayer, clipCount = 1) {
  for (let index = 0; index < clipCount; index += 1) {
    expect(videoPlayer.playing).toBe(true);
    videoPlayer.finishClip();
    await flushPromises();
  }
}

/** Ends every clip that plays, until the player is silent. */
export async function finishAllClips(videoPlayer) {
  await flushPromises();
  while (videoPlayer.playing) {
    expect(videoPlayer.playedSources.length).toBeLessThan(MAX_CLIP_COUNT);
    await finishClips(videoPlayer);
  }
}

/** Returns the lock-screen title of every clip that played. */
export function listPlayedTitles(videoPlayer) {
  return videoPlayer.playedSources.map((source) => source.metadata?.title);
}

export function listPlayedUris(videoPlayer) {
  return videoPlayer.playedSources.map((source) => source.uri);
}
