import { button, byRole, fill, see } from './page.js';

/** The Player's other videos are her moves' clips. */
export const classVideo = (page) => page.locator('video').first();

export const videoTime = (page) => classVideo(page).evaluate((video) => video.currentTime);

/** Waits until the video has played past `seconds`. */
export function videoPasses(page, seconds) {
  return page.waitForFunction((mark) => {
    const video = document.querySelector('video');
    return video?.readyState >= video?.HAVE_FUTURE_DATA && video.currentTime > mark;
  }, seconds);
}

export async function seekVideo(page, seconds) {
  await classVideo(page).evaluate((video, mark) => (video.currentTime = mark), seconds);
  await videoPasses(page, seconds);
}

/** Presses Play on Class Detail and waits for the video to run. */
export async function playClass(page) {
  await button(page, 'Play').click();
  await videoPasses(page, 0);
}

/** Answers the open Log sheet's question, which it asks unless nearly all of the class has played. */
export async function chooseWholeClass(page) {
  const choice = byRole(page, 'radio', 'The whole class');
  await see(button(page, 'Save workout'));
  if (await choice.count()) await choice.click();
}

/** From the Player to the recap, logging the whole class. */
export async function finishAndLog(page, { rpe = 6, fields = {} } = {}) {
  await button(page, 'Finish').click();
  await chooseWholeClass(page);
  await byRole(page, 'radio', `RPE ${rpe}`).click();
  await fill(page, fields);
  await button(page, 'Save workout').click();
  await see(page, 'Workout saved');
}
