/** A save that changed nothing. `code` is the key of the message that the user sees. */
export class SaveError extends Error {
  constructor(
    readonly code: 'storage_full' | 'recipe_limit' | 'price_limit',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'SaveError';
  }
}
