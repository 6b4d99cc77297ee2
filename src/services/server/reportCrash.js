import { describeCrash } from '@fourte/rules/crashes';
import { Platform } from 'react-native';
import { reportProblem } from '../reportProblem';
import { createHttpClient } from './httpClient';
import { serverUrl } from './serverUrl';

const send = createHttpClient(serverUrl);

/** Tells our own server that a screen crashed. It goes without her token, so it names nobody. */
export function reportCrash(error, screen = 'App') {
  const data = { ...describeCrash(error), screen, platform: Platform.OS };
  send({ method: 'post', url: '/crashes', data }).catch(reportProblem);
}
