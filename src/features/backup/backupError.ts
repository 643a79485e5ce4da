export type BackupProblem =
  | 'codeLength'
  | 'codeMistyped'
  | 'otherCode'
  | 'tooLarge'
  | 'foreign'
  | 'cutOff'
  | 'newer'
  | 'damaged'
  | 'unreadable';

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Could not open the backup: ${problem}`);
  }
}

export const backupProblemOf = (error: unknown): BackupProblem =>
  error instanceof BackupError ? error.problem : 'unreadable';
