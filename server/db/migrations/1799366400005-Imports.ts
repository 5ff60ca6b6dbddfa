import type { MigrationInterface } from 'typeorm';

export class Imports1799366400005 implements MigrationInterface {
  readonly name = 'Imports1799366400005';

  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
