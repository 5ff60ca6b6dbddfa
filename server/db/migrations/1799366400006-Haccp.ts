import type { MigrationInterface } from 'typeorm';

export class Haccp1799366400006 implements MigrationInterface {
  readonly name = 'Haccp1799366400006';

  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
