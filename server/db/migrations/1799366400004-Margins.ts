import type { MigrationInterface } from 'typeorm';

export class Margins1799366400004 implements MigrationInterface {
  readonly name = 'Margins1799366400004';

  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
