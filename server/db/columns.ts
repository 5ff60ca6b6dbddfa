import { EntitySchema, type EntitySchemaColumnOptions } from 'typeorm';

/** Columns as entities name them. Constraints and defaults are the migrations' alone. */
export const column = {
  key: { type: 'uuid', primary: true },
  uuid: { type: 'uuid' },
  text: { type: 'text' },
  integer: { type: 'integer' },
  decimal: { type: 'numeric' },
  boolean: { type: 'boolean' },
  json: { type: 'jsonb' },
  bytes: { type: 'bytea' },
  date: { type: 'date' },
  /** Read as an ISO 8601 string. */
  instant: {
    type: 'timestamptz',
    transformer: {
      from: (value: Date | null) => value?.toISOString() ?? null,
      to: (value: unknown) => value,
    },
  },
} as const satisfies Record<string, EntitySchemaColumnOptions>;

export const measureColumns = {
  grams_per_piece: column.decimal,
  grams_per_ml: column.decimal,
  custom_units: column.json,
};

export function table<Row>(
  name: string,
  columns: Record<keyof Row, EntitySchemaColumnOptions>,
): EntitySchema<Row> {
  return new EntitySchema<Row>({ name, columns });
}
