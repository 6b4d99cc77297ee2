import { BACKUP_DAYS } from '@fourte/rules/accounts';

/** Each page's title, and its paragraphs by heading. */
export const legalPages = {
  terms: {
    title: 'Terms of use',
    paragraphs: {
      'Your account':
        'Fourte offers home workout classes, recipes and a community. Your account is for you alone, so keep your password to yourself. You can delete it at any time in Settings.',
      'Your health':
        'Classes and nutrition guides are general guidance, not medical advice. Ask your doctor before you start if you’re pregnant, have recently given birth, or have an injury or a health condition. Stop if anything hurts or you feel dizzy.',
      'Plans and billing':
        'The store where you buy a plan handles payment and refunds. A subscription renews until you cancel it there, and a free trial turns into a paid subscription unless you cancel first. One-time plans never renew. Deleting your account doesn’t cancel a subscription.',
      'Classes and downloads':
        'Classes, recipes and guides are for your personal use. Downloads play for up to 30 days without a connection. If your plan ends they lock, and your workout history stays yours.',
      Community:
        'Be kind, and post only what’s yours to share. Harassment, hate, spam and explicit content aren’t allowed. You can report a post, a comment or a member, and block anyone. If these rules are broken, we may hide posts and comments, reset a name or photo, or pause a member’s posting and messaging.',
    },
  },
  privacy: {
    title: 'Privacy',
    paragraphs: {
      'What we keep':
        'Your email, name and photo; your training and food answers, including anything you go easy on; your workouts, with how each move and day felt and any break you note; your measurements and lists; your posts and messages; and your plan, with the store’s receipt. If you link a heart rate monitor, we also keep its identifier, your birth year, and each workout’s average heart rate and effort points.',
      'Pregnancy, birth and menopause':
        'If you choose to tell us, we keep that you’re pregnant and your due date; when you gave birth, whether by cesarean, whether you’ve had your check and whether you’ve brought jumping back; or that you’re in perimenopause or menopause. We use this only to fit classes, weights and recipes to you. You can remove it in one step in your training profile, and we won’t ask why.',
      'What it’s for':
        'To fit classes to you, show your progress and keep your devices in sync. Fourte has no ads and no trackers. Card details stay with the store. We email you only codes, news of a live class that you asked to be reminded of, and a notice if your email is changed.',
      'What others see':
        'Other members see your name, your photo, and what you post or comment. Your answers, workouts and measurements are never shown to them. If a post or comment of yours is reported, our moderators keep a copy of its text until you delete your account. Messages are stored by Fourte and shown only to you and the member you write to.',
      'On your device':
        'Fourte asks for Bluetooth or notifications only when you use something that needs them, and sees only the photos that you pick. Location data is removed from the photos you share. Signing out clears your history and messages from the device, and leaves your downloads and anything not yet sent.',
      'Taking it with you':
        'Download your data, in Settings, gives you a copy of all of it, and your workouts and measurements as spreadsheets.',
      'Deleting it all': `Delete account, in Settings, removes your profile, workouts, measurements, photos, posts and messages at once. It can’t be undone. Copies in our backups are erased about ${BACKUP_DAYS} days later. Your other devices clear themselves when they next connect. For that, and to leave you out if we restore a backup, we keep a hash of your account’s id: a scrambled form that says nothing about you. If we ever revoked a purchase of yours, we keep a hash of its id too, so that it stays revoked. Reports that you sent stay, without your name.`,
    },
  },
};
