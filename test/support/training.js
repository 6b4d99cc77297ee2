import { button, byRole, fill, see } from './page.js';

export const videoTime = (page) => page.locator('video').evaluate((video) => video.currentTime);

/** Waits until the video has played past `seconds`. */
export function videoPasses(page, seconds) {
  return page.waitForFunction((mark) => {
    const video = document.querySelector('video');
    return video?.readyState >= video?.HAVE_FUTURE_DATA && video.currentTime > mark;
  }, seconds);
}

export async function seekVideo(page, seconds) {
  await page.locator('video').evaluate((video, mark) => (video.currentTime = mark), seconds);
  await videoPasses(page, seconds);
}

/** Presses Play on Class Detail and waits for the video to run. */
export async function playClass(page) {
  await button(page, 'Play').click();
  await videoPasses(page, 0);
}

/** From the Player to the recap. */
export async function finishAndLog(page, { rpe = 6, fields = {} } = {}) {
  await button(page, 'Finish').click();
  await byRole(page, 'radio', `RPE ${rpe}`).click();
  await fill(page, fields);
  await button(page, 'Save workout').click();
  await see(page, 'Workout saved');
}
