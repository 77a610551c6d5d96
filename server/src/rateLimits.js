// Options for `createRateLimiter`: at most `points` events in `duration` seconds.
// A whole school shares one IP address, so the limits per address are above a school's morning.

export const FAILED_LOGINS_PER_EMAIL = { keyPrefix: 'login-email', points: 10, duration: 900 };
export const FAILED_LOGINS_PER_IP = { keyPrefix: 'login-ip', points: 2000, duration: 900 };

export const MAIL_REQUESTS_PER_IP = { keyPrefix: 'mail-ip', points: 1000, duration: 3600 };
export const REGISTRATIONS_PER_EMAIL = { keyPrefix: 'registration', points: 5, duration: 3600 };
export const PASSWORD_RESETS_PER_EMAIL = { keyPrefix: 'password-reset', points: 5, duration: 3600 };
export const INVITATIONS_PER_EMAIL = { keyPrefix: 'invitation', points: 5, duration: 3600 };
export const BULK_INVITATIONS_PER_ORG = { keyPrefix: 'bulk-invitation', points: 3, duration: 3600 };
export const REPORTS_PER_PERSON = { keyPrefix: 'report', points: 60, duration: 3600 };
