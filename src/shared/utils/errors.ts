/** An expected failure whose translated `message` is shown to the user as it is. */
export class UserFacingError extends Error {}
