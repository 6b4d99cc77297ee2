/** The most accounts that one device can ask about at a time. */
export const MAX_ACCOUNTS_ON_DEVICE = 50;
