export type SaveProblem = 'tooManyLoans' | 'tooLarge' | 'invalid' | 'writeFailed';

export class SaveError extends Error {
  constructor(readonly problem: SaveProblem) {
    super(`Could not save: ${problem}`);
  }
}

export const saveProblemOf = (error: unknown): SaveProblem =>
  error instanceof SaveError ? error.problem : 'writeFailed';
