import { SetupError } from '../settings';

const ADVICE = `Brunoise needs PostgreSQL 15 or later at DATABASE_URL, as a role that owns the database and has
CREATEROLE. \`npm run dev\` and \`npm test\` make their own databases, so they also need CREATEDB.

  apt       sudo -u postgres psql -c "CREATE ROLE brunoise LOGIN CREATEDB CREATEROLE PASSWORD 'brunoise'"
            DATABASE_URL=postgres://brunoise:brunoise@localhost:5432/brunoise_dev
  Homebrew  DATABASE_URL=postgres://localhost:5432/brunoise_dev
  Docker    docker run -d -p 127.0.0.1:5432:5432 -e POSTGRES_PASSWORD=postgres postgres:17
            DATABASE_URL=postgres://postgres:postgres@localhost:5432/brunoise_dev

Put DATABASE_URL in the environment or in .env.`;

export function databaseSetupError(cause: unknown): SetupError {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new SetupError(`Cannot use the database: ${message || code}\n\n${ADVICE}`, { cause });
}
