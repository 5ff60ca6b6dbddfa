import type { MigrationInterface } from 'typeorm';

export class Accounts1799366400003 implements MigrationInterface {
  readonly name = 'Accounts1799366400003';

  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
