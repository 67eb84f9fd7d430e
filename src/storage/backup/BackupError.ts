export type BackupErrorReason = 'foreign' | 'damaged' | 'newer' | 'oversized';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}
