/** The most accounts that one device can ask about at a time. */
export const MAX_ACCOUNTS_ON_DEVICE = 50;

/** How long a backup is kept, and so how long one can hold a deleted account. */
export const BACKUP_DAYS = 30;
