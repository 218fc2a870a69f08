/** Opens Active session. */
export const SESSION_LINK = 'parkingmemo://session';
/** Offers to park. Any page can open it, so the app asks first. */
export const PARK_LINK = 'parkingmemo://park';
