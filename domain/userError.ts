/** An expected failure whose `message` is written for the user and is safe to show or speak. */
export class UserError extends Error {
  override name = 'UserError';
}
