import type { MigrationInterface } from 'typeorm';

export class Floor1799366400007 implements MigrationInterface {
  readonly name = 'Floor1799366400007';

  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
