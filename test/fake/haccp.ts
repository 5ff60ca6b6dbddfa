import { validate } from '@brunoise/core/contract/errors';
import { DAYS_AHEAD } from '@brunoise/core/contract/haccpChecks';
import { addDays, eachDate } from '@brunoise/core/schedule/dates';
import { occurrencesOn } from '@brunoise/core/schedule/occurrences';
import { isInRange, signOffRules } from '@brunoise/core/schedule/signOff';
import { checkKey, judge } from '@brunoise/core/schedule/status';
import { now, onePage, Table, today } from './tables';

const inUtc = {
  timeOn: (_, date, time) => Date.parse(`${date}T${time}Z`),
  endOf: (_, date) => Date.parse(addDays(date, 1)),
};
const midnight = () => `${today()}T00:00:00.000Z`;

export function fakeHaccp(tables) {
  const tasks = new Table();
  const records = (tables.haccpRecords = new Table());

  const checksOn = (date) =>
    tasks
      .all()
      .flatMap(({ id, versions }) =>
        occurrencesOn(versions, date, inUtc).map(({ version, ...times }) => {
          const check = { ...version, ...times, task_id: id, task_revision: version.revision };
          const own = records.all().filter((record) => checkKey(record) === checkKey(check));
          return judge({ ...check, records: own }, Date.now());
        }),
      )
      .sort((a, b) => a.due_at.localeCompare(b.due_at));
  const checksFrom = (from, to) => onePage(eachDate(from, to).flatMap(checksOn));

  function saveTask({ params, body }) {
    const versions = params ? tasks.need(params.id).versions : [];
    const version = {
      ...body,
      revision: versions.length + 1,
      valid_from: params ? now() : midnight(),
    };
    return tasks.put({ ...version, ...params, versions: [...versions, version] });
  }

  return {
    getCalendar: () => ({
      days: [{ date: today(), from: midnight() }],
      offsets: [{ minutes: 0, from: midnight() }],
    }),
    listHaccpTasks: () => onePage(tasks.all()),
    createHaccpTask: saveTask,
    updateHaccpTask: saveTask,
    listChecks: ({ query: { date = today(), from = date, to = date } }) => checksFrom(from, to),
    listCurrentChecks: () => checksFrom(addDays(today(), -1), addDays(today(), DAYS_AHEAD)),
    signOffCheck({ body }) {
      const find = () =>
        checksOn(body.due_at.slice(0, 10)).find((check) => checkKey(check) === checkKey(body));
      validate(signOffRules(find()), body);
      const { id, display_name } = tables.identity.member;
      const signing = { signed_by: id, signed_by_name: display_name, received_at: now() };
      const record =
        records.get(body.id) ??
        records.put({ ...find(), ...body, ...signing, in_range: isInRange(find(), body) });
      return { ...record, status: find().status };
    },
    saveDeviceToken: ({ body }) => body,
  };
}
