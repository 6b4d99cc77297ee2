import { createURL } from 'expo-linking';
import { serverUrl } from '../server/serverUrl';

/** The app's own scheme, and the web app's address, which opens here once the phone has verified it. */
export const linkPrefixes = [createURL('/'), `${serverUrl}/`];
