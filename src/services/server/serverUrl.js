/** A phone build is given its server's address when it is made. */
export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
