/** The device would not take a write. Drivers differ in how they say that the disk is full. */
export class StorageError extends Error {
  constructor(cause) {
    super('Not saved. This device may be out of storage. Free some space and try again.', {
      cause,
    });
    this.name = 'StorageError';
    this.code = 'storage';
  }

  static raise(cause) {
    throw new StorageError(cause);
  }
}
